import type { Book } from '@/schemas/book';
export const CaptureQuoteButton: (props: { book: Book }) => null = () => null;
