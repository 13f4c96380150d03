/**
 * Turns the records of format 1 into those of format 2. Each record is turned by itself and keeps its stamps, so every
 * device gets the same result from a database, a sync folder or a backup, in any order.
 */
import { mergeFields } from './merge';
import type { StampedRecord } from './record';
import { ABSENT_STAMP, deviceOf, type Stamp } from './stamp';

type StampedFields = Record<string, [value: unknown, stamp: Stamp | undefined]>;

const EDITION_FIELDS = ['format', 'fileBytes', 'totalPages', 'mainEndPage', 'sectionLengths'];

function build(entity: string, id: string, stamped: StampedFields): StampedRecord {
  const entries = Object.entries(stamped);
  return {
    entity,
    id,
    fields: Object.fromEntries(entries.map(([field, [value]]) => [field, value])),
    stamps: Object.fromEntries(entries.map(([field, [, stamp]]) => [field, stamp ?? ABSENT_STAMP])),
  };
}

const fieldsWhere = ({ fields, stamps }: StampedRecord, kept: (field: string) => boolean): StampedFields =>
  Object.fromEntries(
    Object.keys(fields)
      .filter(kept)
      .map((field) => [field, [fields[field], stamps[field]]]),
  );

/** A record without some of its fields and with some new ones. Fields that format 1 only carried along are kept. */
function reshape(record: StampedRecord, dropped: string[], added: StampedFields): StampedRecord {
  const kept = fieldsWhere(record, (field) => !dropped.includes(field));
  return mergeFields(build(record.entity, record.id, kept), build(record.entity, record.id, added));
}

/** A book was its file, and held its latest reading. */
function fromBook(book: StampedRecord): StampedRecord[] {
  const { id, fields, stamps } = book;
  const { status, startedAt } = fields;
  const upgraded = [
    reshape(book, [...EDITION_FIELDS, 'status', 'startedAt', 'finishedAt'], {
      editionId: [id, ABSENT_STAMP],
      coverId: [fields.coverColor ? id : null, stamps.coverColor],
      wanted: [status === 'want', stamps.status],
    }),
    build('edition', id, {
      ...fieldsWhere(book, (field) => EDITION_FIELDS.includes(field)),
      bookId: [id, ABSENT_STAMP],
      deleted: [false, ABSENT_STAMP],
    }),
  ];
  // A finished reading has a record of its own.
  if (status === 'finished' || typeof startedAt !== 'number') return upgraded;
  const reading = build('reading', `${id}:${startedAt}`, {
    bookId: [id, ABSENT_STAMP],
    rank: [startedAt, ABSENT_STAMP],
    startedAt: [startedAt, ABSENT_STAMP],
    deleted: [false, ABSENT_STAMP],
  });
  return [...upgraded, reading];
}

/** A finish that was deleted had been undone, so its reading goes on. */
function fromFinish(finish: StampedRecord): StampedRecord {
  const { fields, stamps } = finish;
  const stamp = Object.values(stamps).sort().pop();
  const unlessUndone = (value: unknown) => (fields.deleted ? null : value);
  return {
    ...reshape(finish, ['finishedAt', 'day', 'deleted'], {
      rank: [fields.finishedAt, stamp],
      outcome: [unlessUndone('finished'), stamp],
      endedAt: [unlessUndone(fields.finishedAt), stamp],
      endDay: [unlessUndone(fields.day), stamp],
      deleted: [false, ABSENT_STAMP],
    }),
    entity: 'reading',
  };
}

/** A record that is not of format 1 comes back as it is. */
export function fromFormat1(record: StampedRecord): StampedRecord[] {
  const { entity, id, fields, stamps } = record;
  if (entity === 'book' && 'format' in fields) return fromBook(record);
  if (entity === 'finish') return [fromFinish(record)];
  if (entity === 'session' && 'format' in fields)
    return [
      reshape(record, ['format'], {
        layout: [fields.format === 'pdf' ? 'fixed' : 'flowing', stamps.format],
        deviceId: [deviceOf(stamps.format ?? ABSENT_STAMP), stamps.format],
      }),
    ];
  if ('editionId' in fields) return [record];
  // All devices shared one position, whose id was the book's. It stays as one more of the book's positions.
  if (entity === 'position')
    return [
      reshape(record, [], {
        bookId: [id, stamps.locator],
        editionId: [id, stamps.locator],
        text: [fields.lastLines, stamps.locator],
      }),
    ];
  if (entity === 'highlight' || entity === 'bookmark')
    return [reshape(record, [], { editionId: [fields.bookId, stamps.locator] })];
  return [record];
}
