/**
 * The two ends of the conversation between the app and the surface. The app makes calls and hears events.
 * Messages are JSON text, as a WebView's bridge requires, and whoever receives one checks it.
 */
import * as v from 'valibot';
import { cardCalls, cardEvents } from './cards';
import { fileCalls, fileEvents } from './files';
import { importCalls } from './importing';
import { readingCalls, readingEvents } from './reading';

const calls = { ...importCalls, ...readingCalls, ...cardCalls, ...fileCalls };
const events = { ready: v.null(), ...readingEvents, ...cardEvents, ...fileEvents };

export type CallName = keyof typeof calls;
export type CallInput<Name extends CallName> = v.InferOutput<(typeof calls)[Name]['input']>;
export type CallOutput<Name extends CallName> = v.InferOutput<(typeof calls)[Name]['output']>;
export type EventName = keyof typeof events;
export type EventData<Name extends EventName> = v.InferOutput<(typeof events)[Name]>;

export type Handlers<Names extends CallName = CallName> = {
  [Name in Names]: (input: CallInput<Name>) => CallOutput<Name> | Promise<CallOutput<Name>>;
};
export type Emit = <Name extends EventName>(name: Name, data: EventData<Name>) => void;

const namesOf = <Table extends object>(table: Table) =>
  v.picklist(Object.keys(table) as (keyof Table & string)[]);

const CallMessage = v.object({ id: v.number(), call: namesOf(calls), input: v.unknown() });
const SurfaceMessage = v.union([
  v.object({ event: namesOf(events), data: v.unknown() }),
  v.object({ id: v.number(), error: v.string() }),
  v.object({ id: v.number(), output: v.unknown() }),
]);

/** The surface went away, or was restarted by the system, before it answered. */
export class SurfaceLostError extends Error {
  override name = 'SurfaceLostError';
}

export interface SurfaceClient {
  /** Waits for the surface to be ready. */
  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallOutput<Name>>;
  /** Returns the way to stop listening. `ready` comes again after the surface was restarted. */
  on<Name extends EventName>(name: Name, listener: (data: EventData<Name>) => void): () => void;
}

export interface AppEnd extends SurfaceClient {
  receive(message: string): void;
  /** Fails the calls under way, and holds new ones until the surface is ready again. */
  reset(): void;
  /** Tells the listeners of an event in the surface's place, while a locked phone keeps it from running. */
  emit: Emit;
}

interface PendingCall {
  name: CallName;
  resolve(output: never): void;
  reject(error: unknown): void;
}

export function createAppEnd(send: (message: string) => void): AppEnd {
  const pending = new Map<number, PendingCall>();
  const listeners = new Set<{ name: EventName; listener: (data: never) => void }>();
  let held: string[] | null = [];
  let lastId = 0;

  function dispatch(name: EventName, unchecked: unknown): void {
    const data = v.parse(events[name], unchecked);
    if (name === 'ready') {
      held?.forEach((message) => send(message));
      held = null;
    }
    for (const entry of [...listeners]) if (entry.name === name) entry.listener(data as never);
  }

  return {
    call: (name, input) =>
      new Promise((resolve, reject) => {
        const id = ++lastId;
        pending.set(id, { name, resolve, reject });
        const message = JSON.stringify({ id, call: name, input });
        if (held) held.push(message);
        else send(message);
      }),
    on(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    emit: dispatch,
    receive(text) {
      const message = v.parse(SurfaceMessage, JSON.parse(text));
      if ('event' in message) return dispatch(message.event, message.data);
      const call = pending.get(message.id);
      if (!call) return;
      pending.delete(message.id);
      if ('error' in message) return call.reject(new Error(message.error));
      const result = v.safeParse(calls[call.name].output, message.output);
      if (result.success) call.resolve(result.output as never);
      else call.reject(new Error(`${call.name}: ${v.summarize(result.issues)}`));
    },
    reset() {
      held = [];
      pending.forEach((call) => call.reject(new SurfaceLostError(call.name)));
      pending.clear();
    },
  };
}

/** Announces that the surface is ready, and returns the function that takes the app's messages. */
export function createSurfaceEnd(
  send: (message: string) => void,
  createHandlers: (emit: Emit) => Handlers,
): (message: string) => Promise<void> {
  const emit: Emit = (event, data) => send(JSON.stringify({ event, data }));
  const handlers = createHandlers(emit);
  queueMicrotask(() => emit('ready', null));

  return async (text) => {
    const { id, call, input } = v.parse(CallMessage, JSON.parse(text));
    try {
      const output = await handlers[call](v.parse(calls[call].input, input) as never);
      send(JSON.stringify({ id, output }));
    } catch (error) {
      send(JSON.stringify({ id, error: `${call}: ${String(error)}` }));
    }
  };
}
