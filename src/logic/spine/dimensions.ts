import { MAX_THICKNESS, MIN_THICKNESS, type BookHeight } from '@/schemas/book';

export const SPINE_HEIGHTS: Record<BookHeight, number> = { short: 118, medium: 136, tall: 154 };

export function getSpineWidth(thickness: number): number {
  return thickness * 4 + 8;
}

export function getDefaultThickness(pageCount: number): number {
  return Math.min(MAX_THICKNESS, Math.max(MIN_THICKNESS, Math.round(pageCount / 100)));
}
