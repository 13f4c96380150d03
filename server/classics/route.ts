import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@/domain/duration';
import { reasonOf } from '../reason';
import type { Search } from './shelf';
import type { Transfer } from './transfer';

/** A book that comes within this time is sent from the disk, so that it has an ETag and a failure has a status. */
const WAIT_MS = SECOND_MS;

export function refuse(response: Response, status: number, message: string): void {
  response.status(status).set('Cache-Control', 'no-store').type('text').send(message);
}

async function relay(transfer: Transfer, response: Response): Promise<void> {
  response.set('Cache-Control', 'no-store').type('epub');
  if (transfer.size) response.set('Content-Length', String(transfer.size));
  // A failure cuts the connection. The app then asks again, and the shelf tells it the reason.
  await pipeline(transfer.follow(), response).catch(() => {});
}

/** Sends a book from the disk, or passes it on as it comes from a slow mirror. */
export async function sendBook(search: Search, response: Response): Promise<void> {
  try {
    while (!response.destroyed) {
      const path = await Promise.race([search.path, delay(WAIT_MS, null, { ref: false })]);
      if (path) return response.sendFile(path, { maxAge: '30d', dotfiles: 'allow' });
      if (search.transfer?.running && search.transfer.bytes > 0)
        return await relay(search.transfer, response);
    }
  } catch (error) {
    // A fault of the disk is for the host to mend. Its message would name the book and the host's folders.
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (syscall) console.error(`The folder of classics can't be used: ${code} in ${syscall}.`);
    refuse(response, 502, `The book could not be fetched. ${syscall ? code : reasonOf(error)}.`);
  }
}
