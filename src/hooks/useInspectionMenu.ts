import { StackActions, useNavigation } from '@react-navigation/native';

import { useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { splitAddress } from '@/domain/address';

import { useInspectionCreation } from './useInspectionCreation';

interface MenuSubject {
  id: string;
  address: string;
  clientName: string;
}

/** Returns a function that offers Edit details, Inspect again and Delete for an inspection. */
export function useInspectionMenu(): (subject: MenuSubject) => Promise<void> {
  const navigation = useNavigation();
  const { inspections } = useStores();
  const { askChoice, askConfirmation, showMessage } = useDialogs();
  const { openNewInspection } = useInspectionCreation();

  async function deleteInspection({ id, address }: MenuSubject): Promise<void> {
    const isConfirmed = await askConfirmation({
      tone: 'danger',
      title: 'Delete this inspection?',
      message: `${address} will be deleted with its photos, signatures and report. This cannot be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await inspections.deleteInspection(id).then(
      () => navigation.dispatch(StackActions.popTo('Main')),
      () =>
        showMessage({
          tone: 'warning',
          title: 'Could not open this inspection',
          message: 'It was not deleted, in case an update or a backup can bring it back.',
        }),
    );
  }

  return async (subject) => {
    const choice = await askChoice({
      icon: 'home-outline',
      title: splitAddress(subject.address).street,
      message: subject.clientName,
      choices: [
        { label: 'Edit details', value: 'edit', variant: 'secondary' },
        { label: 'Inspect again', value: 'again', variant: 'secondary' },
        { label: 'Delete inspection', value: 'delete', variant: 'dangerLink' },
      ],
    });
    if (choice === 'edit') navigation.navigate('EditDetails', { inspectionId: subject.id });
    if (choice === 'again') openNewInspection(subject.id);
    if (choice === 'delete') await deleteInspection(subject);
  };
}
