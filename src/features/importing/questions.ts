/** What an import has to ask the reader. A question holds up only its own file. */
import { create } from 'zustand';
import type { Book } from '@/data/library/books';

export interface PasswordQuestion {
  kind: 'password';
  wrong: boolean;
}

/** The file looks like another edition of `book`, or was picked for it and does not. */
export interface EditionQuestion {
  kind: 'edition';
  book: Book;
  file: { title: string; totalPages: number };
  looksAlike: boolean;
  /** The title of another book that is read in this file, and would be joined to `book`. */
  heldBy?: string;
}

export interface Answers {
  password?: string;
  /** The id of the book that takes the file as its edition, or null to keep both. */
  editionOf?: string | null;
}

export type Question = PasswordQuestion | EditionQuestion;
export type OpenQuestion = Question & {
  id: number;
  fileName: string;
  /** Null when the reader gives up. */
  answer(answers: Answers | null): void;
};

/** The next question waits this long, so that a double tap can't answer two. */
const PAUSE_MS = 400;

export const useQuestions = create<{ questions: OpenQuestion[]; paused: boolean }>(() => ({
  questions: [],
  paused: false,
}));

let lastId = 0;

export function ask(question: Question, fileName: string): Promise<Answers | null> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const answer = (answers: Answers | null) => {
      useQuestions.setState(({ questions }) => ({
        questions: questions.filter((other) => other.id !== id),
        paused: true,
      }));
      setTimeout(() => useQuestions.setState({ paused: false }), PAUSE_MS);
      resolve(answers);
    };
    useQuestions.setState(({ questions }) => ({
      questions: [...questions, { ...question, id, fileName, answer }],
    }));
  });
}
