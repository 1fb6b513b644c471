import { useNavigation } from '@react-navigation/native';

import { Diagram } from '@/components/drawing/Diagram';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useInspectionId } from '@/contexts/appContexts';
import { describeSketch } from '@/domain/sketch';
import { useInspectionSelector } from '@/hooks/useInspection';
import { SKETCH_HEIGHT, SKETCH_WIDTH } from '@/report/graphics/sketchLayout';
import { renderSketchSvg } from '@/report/graphics/sketchSvg';

export function SketchCard() {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const elements = useInspectionSelector((inspection) => inspection.sketch.elements);
  return (
    <SummaryCard
      title="Site sketch"
      icon="map-outline"
      isEmpty={elements.length === 0}
      emptyMessage="Place the house, tank, drainfield and well, and add distances, so the next person can find the lids."
      addLabel="Draw sketch"
      onEdit={() => navigation.navigate('Sketch', { inspectionId })}
    >
      <Diagram
        svg={renderSketchSvg(elements)}
        aspectRatio={SKETCH_WIDTH / SKETCH_HEIGHT}
        label={describeSketch(elements)}
      />
    </SummaryCard>
  );
}
