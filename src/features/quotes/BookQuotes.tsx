import type { Book } from '@/schemas/book';
export const BookQuotes: (props: { book: Book }) => null = () => null;
