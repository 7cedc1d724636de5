import type { Book } from '@/schemas/book';
export const useTimeLeftText: (book: Book | undefined) => string | undefined = () => undefined;
