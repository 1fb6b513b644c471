import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingLayout } from '@/components/drawing/DrawingLayout';
import { DrawingSurface } from '@/components/drawing/DrawingSurface';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { createAnnotation, describeMarkupLimit, type AnnotationKind } from '@/domain/annotations';
import type { Annotation, Point } from '@/domain/drawing';
import type { Photo } from '@/domain/inspection';
import { editPhoto } from '@/domain/photoEdits';
import { formatCount } from '@/domain/text';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';
import { useMissingFile } from '@/hooks/useMissingFile';
import { renderAnnotationsSvg } from '@/report/graphics/annotationsSvg';

import { MarkupTools } from './MarkupTools';
import { MissingPhoto } from './MissingPhoto';
import { PhotoImage } from './PhotoImage';

export function MarkupEditor({ photo }: { photo: Photo }) {
  const navigation = useNavigation();
  const photos = useInspectionSelector((inspection) => inspection.photos);
  const editInspection = useEditInspection();
  const { askConfirmation, showMessage } = useDialogs();
  const { haptics } = useServices();
  const { isMissing, isDamaged, markMissing } = useMissingFile(photo.filePath);
  const [tool, setTool] = useState<AnnotationKind>('arrow');
  const markCount = formatCount(photo.annotations.length, 'mark');
  const isEmpty = photo.annotations.length === 0;

  const storeAnnotations = (annotations: Annotation[]) =>
    editInspection((inspection) => editPhoto(inspection, photo.id, { annotations }));

  function listAnnotationsWith(stroke: Point[]): Annotation[] {
    const annotation = createAnnotation(tool, stroke);
    return annotation ? [...photo.annotations, annotation] : photo.annotations;
  }

  function finishStroke(stroke: Point[]): void {
    const annotations = listAnnotationsWith(stroke);
    if (annotations === photo.annotations) return;

    const limitMessage = describeMarkupLimit(photo, photos);
    if (limitMessage) {
      void showMessage({ title: 'No room for this mark', message: limitMessage, tone: 'warning' });
      return;
    }
    haptics.playSelection();
    storeAnnotations(annotations);
  }

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Clear the markup?',
      message: `This removes ${markCount}. The photo stays as it was taken.`,
      tone: 'danger',
      confirmLabel: 'Clear markup',
    });
    if (isConfirmed) storeAnnotations([]);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          kind="fullScreen"
          title="Mark up"
          subtitle="The original is kept"
          trailing={
            <Button
              label="Clear"
              variant="dangerLink"
              isDisabled={isEmpty}
              onPress={confirmClearing}
            />
          }
        />
      }
      footer={
        <Row canWrap>
          <Button
            label="Undo"
            icon="arrow-undo"
            variant="secondary"
            isDisabled={isEmpty}
            onPress={() => storeAnnotations(photo.annotations.slice(0, -1))}
            style={styles.footerButton}
          />
          <Button label="Done" onPress={navigation.goBack} style={styles.footerButton} />
        </Row>
      }
    >
      <DrawingLayout
        surface={
          isMissing ? (
            <MissingPhoto isDamaged={isDamaged} />
          ) : (
            <DrawingSurface
              label={`Drawing area. The photo has ${markCount}.`}
              aspectRatio={photo.width / photo.height}
              renderSvg={(stroke) =>
                renderAnnotationsSvg({ ...photo, annotations: listAnnotationsWith(stroke) })
              }
              onStrokeEnd={finishStroke}
            >
              <PhotoImage filePath={photo.filePath} onError={markMissing} />
            </DrawingSurface>
          )
        }
        tools={<MarkupTools tool={tool} onChange={setTool} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
});
