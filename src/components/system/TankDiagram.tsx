import { Diagram } from '@/components/drawing/Diagram';
import type { TankReadings } from '@/domain/solids';
import { renderTankSvg, TANK_HEIGHT, TANK_WIDTH } from '@/report/graphics/tankSvg';

export function TankDiagram({ readings }: { readings: TankReadings }) {
  const svg = renderTankSvg(readings);
  if (!svg) return null;
  return (
    <Diagram
      svg={svg}
      aspectRatio={TANK_WIDTH / TANK_HEIGHT}
      label="Tank cross-section with its layers to scale"
    />
  );
}
