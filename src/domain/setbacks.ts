import type { CodePack, Setback } from './codePack';

type SetbackComponent = Setback['component'];

const COMPONENT_ORDER: SetbackComponent[] = ['tank', 'field', 'spray'];

/** The components for which `pack` lists at least one distance. */
export function listSetbackComponents({ setbacks }: CodePack): SetbackComponent[] {
  return COMPONENT_ORDER.filter((value) => setbacks.some(({ component }) => component === value));
}

/** Every feature of `pack`. `setback` is undefined where it has no distance for `component`. */
export function listSetbackRows({ setbacks }: CodePack, component: SetbackComponent) {
  const features = new Set(setbacks.map(({ feature }) => feature));
  return [...features].map((feature) => ({
    feature,
    setback: setbacks.find((row) => row.feature === feature && row.component === component),
  }));
}
