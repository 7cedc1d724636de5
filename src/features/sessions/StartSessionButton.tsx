import type { Book } from '@/schemas/book';
export const StartSessionButton: (props: { book: Book }) => null = () => null;
