import { z } from 'zod';

/** `[x, y]` as fractions of the drawing surface's width and height, from the top left. */
const pointSchema = z.tuple([z.number(), z.number()]);

export const annotationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('arrow'), start: pointSchema, end: pointSchema }),
  z.object({ kind: z.literal('circle'), start: pointSchema, end: pointSchema }),
  z.object({ kind: z.literal('freehand'), points: z.array(pointSchema) }),
]);

export const SKETCH_SYMBOLS = [
  'house',
  'tank',
  'distributionBox',
  'field',
  'well',
  'propertyLine',
] as const;

export const sketchElementSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('symbol'),
    symbol: z.enum(SKETCH_SYMBOLS),
    center: pointSchema,
    label: z.string(),
  }),
  z.object({ kind: z.literal('line'), start: pointSchema, end: pointSchema, label: z.string() }),
]);

export type Point = z.infer<typeof pointSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type SketchElement = z.infer<typeof sketchElementSchema>;
export type SketchSymbol = (typeof SKETCH_SYMBOLS)[number];
