import * as z from 'zod/mini';
import {
  createTextSchema,
  hexColorSchema,
  idSchema,
  nonNegativeIntegerSchema,
  timestampSchema,
} from './fields';

export const MAX_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 120;
export const MAX_PAGE_COUNT = 5000;
export const MIN_THICKNESS = 1;
export const MAX_THICKNESS = 10;
export const BOOK_HEIGHTS = ['short', 'medium', 'tall'] as const;

export const bookSchema = z.object({
  id: idSchema,
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  /** Empty when the book has no author. */
  author: createTextSchema(0, MAX_AUTHOR_LENGTH),
  pageCount: z.int().check(z.gte(1), z.lte(MAX_PAGE_COUNT)),
  /** True when an import had no usable page count. */
  isPageCountEstimated: z.boolean(),
  spineColor: hexColorSchema,
  height: z.enum(BOOK_HEIGHTS),
  thickness: z.int().check(z.gte(MIN_THICKNESS), z.lte(MAX_THICKNESS)),
  shelfId: idSchema,
  position: nonNegativeIntegerSchema,
  currentPage: nonNegativeIntegerSchema,
  finishedAt: z.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Book = z.infer<typeof bookSchema>;
export type BookHeight = Book['height'];

/** The fields that determine how a spine is drawn. */
export type SpineBook = Pick<
  Book,
  'id' | 'title' | 'author' | 'spineColor' | 'height' | 'thickness'
>;
