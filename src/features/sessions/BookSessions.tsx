import type { Book } from '@/schemas/book';
export const BookSessions: (props: { book: Book }) => null = () => null;
