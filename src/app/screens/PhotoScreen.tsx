import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PhotoScope } from '@/components/photos/PhotoScope';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDialogs } from '@/contexts/dialogContext';
import { listItemPhotos } from '@/domain/checklist';
import type { Photo } from '@/domain/inspection';
import { deletePhoto, editPhoto } from '@/domain/photoEdits';
import { useEditInspection, useInspection } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

const MAX_CAPTION_LENGTH = 200;

function PhotoDetails({ photo }: { photo: Photo }) {
  const navigation = useNavigation<ScreenProps<'Photo'>['navigation']>();
  const inspection = useInspection();
  const editInspection = useEditInspection();
  const { askConfirmation } = useDialogs();

  const routeParams = { inspectionId: inspection.id, photoId: photo.id };
  const itemPhotos = listItemPhotos(inspection, photo.itemId);
  const index = itemPhotos.findIndex(({ id }) => id === photo.id);
  const previousPhoto = itemPhotos[index - 1];
  const nextPhoto = itemPhotos[index + 1];

  const showPhoto = ({ id }: Photo) => navigation.setParams({ photoId: id });
  const changePhoto = (changes: Parameters<typeof editPhoto>[2]) =>
    editInspection((current) => editPhoto(current, photo.id, changes));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this photo?',
      message: 'Its caption and markup go with it. This cannot be undone.',
      tone: 'danger',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;

    const adjacentPhoto = nextPhoto ?? previousPhoto;
    if (adjacentPhoto) showPhoto(adjacentPhoto);
    else navigation.goBack();
    // A deleted record stays stored for sync, so it is emptied to free its share of the size limit.
    editInspection((current) =>
      deletePhoto(editPhoto(current, photo.id, { annotations: [], caption: '' }), photo.id),
    );
  }

  return (
    <Screen
      header={
        <Header
          kind="fullScreen"
          title={`Photo ${index + 1} of ${itemPhotos.length}`}
          subtitle={inspection.items.find(({ id }) => id === photo.itemId)?.label}
          trailing={
            <IconButton
              icon="trash-outline"
              label="Delete photo"
              color="danger"
              onPress={confirmDeletion}
            />
          }
        />
      }
      footer={
        <Row canWrap>
          <Button
            label="Move"
            accessibilityLabel="Move to another item"
            icon="swap-horizontal"
            variant="secondary"
            onPress={() => navigation.navigate('MovePhoto', routeParams)}
            style={styles.footerButton}
          />
          <Button
            label="Mark up"
            icon="brush-outline"
            onPress={() => navigation.navigate('PhotoMarkup', routeParams)}
            style={styles.footerButton}
          />
        </Row>
      }
    >
      <PhotoViewer {...{ photo, previousPhoto, nextPhoto }} onShowPhoto={showPhoto} />
      <Field
        label="Caption"
        isOptional
        hint={
          photo.caption.length >= MAX_CAPTION_LENGTH
            ? `A caption holds ${MAX_CAPTION_LENGTH} characters. Put more in the item’s note.`
            : undefined
        }
      >
        <Input
          key={photo.id}
          label="Caption"
          placeholder="Prints under the photo"
          value={photo.caption}
          onChangeText={(caption) => changePhoto({ caption })}
          maxLength={MAX_CAPTION_LENGTH}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </Field>
      <ListGroup>
        <SwitchRow
          title="Include in report"
          icon="document-text-outline"
          isOn={photo.isInReport}
          onChange={(isInReport) => changePhoto({ isInReport })}
        />
      </ListGroup>
    </Screen>
  );
}

export function PhotoScreen({ route }: ScreenProps<'Photo'>) {
  return (
    <PhotoScope photoId={route.params.photoId}>
      {(photo) => <PhotoDetails photo={photo} />}
    </PhotoScope>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
});
