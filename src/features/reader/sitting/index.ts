export { loadPast, type Past } from './past';
export { NOTHING_SAVED, Recorder, screenOf, type RecorderHost, type SavedState } from './recorder';
