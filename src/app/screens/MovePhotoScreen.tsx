import { Fragment } from 'react';

import { PhotoScope } from '@/components/photos/PhotoScope';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { listSections } from '@/domain/checklist';
import { editPhoto } from '@/domain/photoEdits';
import { useEditInspection, useInspection } from '@/hooks/useInspection';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import type { ScreenProps } from '../navigation/routes';

export function MovePhotoScreen({ navigation, route }: ScreenProps<'MovePhoto'>) {
  const { photoId } = route.params;
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const sections = listSections(useInspection());
  const editInspection = useEditInspection();

  function movePhoto(itemId: string): void {
    if (!navigation.isFocused()) return;
    editInspection((inspection) => editPhoto(inspection, photoId, { itemId }));
    navigation.goBack();
  }

  return (
    <PhotoScope photoId={photoId} headerKind="sheet">
      {(photo) => (
        <Screen
          header={<Header kind="sheet" title="Move photo" subtitle="Choose the item it shows" />}
        >
          {sections.map(({ title, items }) => (
            <Fragment key={title}>
              <SectionHeading title={title} />
              <ListGroup>
                {items.map(({ id, label }) => (
                  <ListRow
                    key={id}
                    title={label}
                    role="radio"
                    aria-checked={id === photo.itemId}
                    trailing={
                      id === photo.itemId ? (
                        <Icon name="checkmark-circle" color={colors.link} size={26} />
                      ) : (
                        !isNarrow && (
                          <Icon name="ellipse-outline" color={colors.inputBorder} size={26} />
                        )
                      )
                    }
                    onPress={() => movePhoto(id)}
                  />
                ))}
              </ListGroup>
            </Fragment>
          ))}
        </Screen>
      )}
    </PhotoScope>
  );
}
