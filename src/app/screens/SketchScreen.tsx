import { DrawingLayout } from '@/components/drawing/DrawingLayout';
import { SketchSelectionBar } from '@/components/sketch/SketchSelectionBar';
import { SketchSurface } from '@/components/sketch/SketchSurface';
import { SketchTools } from '@/components/sketch/SketchTools';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSketchEditor } from '@/hooks/sketch/useSketchEditor';

import type { ScreenProps } from '../navigation/routes';

export function SketchScreen({ navigation }: ScreenProps<'Sketch'>) {
  const editor = useSketchEditor();
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          kind="fullScreen"
          title="Site sketch"
          trailing={
            <>
              <IconButton
                icon="arrow-undo"
                label="Undo"
                isDisabled={!editor.canUndo}
                onPress={editor.undoEdit}
              />
              <Button label="Done" variant="link" onPress={navigation.goBack} />
            </>
          }
        />
      }
      footer={<SketchSelectionBar editor={editor} />}
    >
      <DrawingLayout
        surface={<SketchSurface editor={editor} />}
        tools={<SketchTools editor={editor} />}
      />
    </Screen>
  );
}
