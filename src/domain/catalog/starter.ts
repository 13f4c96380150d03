import type { CatalogEntry } from './entry';

const TITLES: [id: number, title: string, author: string, language?: string][] = [
  [1342, 'Pride and Prejudice', 'Austen, Jane'],
  [84, 'Frankenstein', 'Shelley, Mary'],
  [2701, 'Moby Dick', 'Melville, Herman'],
  [11, 'Alice’s Adventures in Wonderland', 'Carroll, Lewis'],
  [1661, 'The Adventures of Sherlock Holmes', 'Doyle, Arthur Conan'],
  [1260, 'Jane Eyre', 'Brontë, Charlotte'],
  [64317, 'The Great Gatsby', 'Fitzgerald, F. Scott'],
  [174, 'The Picture of Dorian Gray', 'Wilde, Oscar'],
  [1513, 'Romeo and Juliet', 'Shakespeare, William'],
  [345, 'Dracula', 'Stoker, Bram'],
  [2554, 'Crime and Punishment', 'Dostoyevsky, Fyodor'],
  [768, 'Wuthering Heights', 'Brontë, Emily'],
  [145, 'Middlemarch', 'Eliot, George'],
  [98, 'A Tale of Two Cities', 'Dickens, Charles'],
  [2641, 'A Room with a View', 'Forster, E. M.'],
  [43, 'Dr. Jekyll and Mr. Hyde', 'Stevenson, Robert Louis'],
  [76, 'Adventures of Huckleberry Finn', 'Twain, Mark'],
  [2600, 'War and Peace', 'Tolstoy, Leo'],
  [35, 'The Time Machine', 'Wells, H. G.'],
  [22367, 'Die Verwandlung', 'Kafka, Franz', 'de'],
  [2229, 'Faust: Der Tragödie erster Teil', 'Goethe, Johann Wolfgang von', 'de'],
  [14155, 'Madame Bovary', 'Flaubert, Gustave', 'fr'],
  [4650, 'Candide', 'Voltaire', 'fr'],
  [2000, 'Don Quijote', 'Cervantes, Miguel de', 'es'],
];

/** Stands in until the whole catalogue has been built. Its popularity is only its order. */
export const STARTER_CATALOG: CatalogEntry[] = TITLES.map(([id, title, name, language = 'en'], index) => ({
  id,
  title,
  authors: [{ name }],
  languages: [language],
  epubFile: `${id}.epub`,
  popularity: TITLES.length - index,
}));
