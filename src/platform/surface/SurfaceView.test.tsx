import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { webView } from 'react-native-webview';
import { device } from '@testing/phone/device';
import { writeFile } from '@testing/phone/files';
import { createSurface } from './surface';
import { SurfaceView } from './SurfaceView';

it('keeps the system’s menu off a selection, also after the WebView was restarted', async () => {
  await render(<SurfaceView surface={createSurface()} label="Book" />);
  await waitFor(() => expect(webView.showsSystemMenu).toBe(false));
  webView.showsSystemMenu = true;
  await act(async () => screen.getByTestId('webview').props.onContentProcessDidTerminate());
  expect(webView.showsSystemMenu).toBe(false);
});

it('reads the library’s files for the surface, and no others', async () => {
  const book = writeFile(Paths.document, 'reader/books/a.pdf', '%PDF-1.4').uri;
  const database = writeFile(Paths.document, 'SQLite/library.db', 'notes').uri;
  readAsStringAsync.mockResolvedValue('UERG');
  const answers = [];
  device.surface.answerFile = (answer) => void (answers[answer.id] = answer.answer ?? answer.error);
  const surface = createSurface();
  await render(<SurfaceView surface={surface} label="Book" />);
  await screen.findByTestId('webview');

  const questions = [
    { wanted: 'size', url: book },
    { wanted: 'range', url: book, start: 1, length: 3 },
    { wanted: 'size', url: database },
    { wanted: 'size', url: book.replace('books/a.pdf', '%2E%2E/SQLite/library.db') },
    { wanted: 'sha256', url: book.replace('a.pdf', 'b.pdf') },
  ];
  questions.forEach((question, id) =>
    surface.receive(JSON.stringify({ event: 'fileAsked', data: { id, question } })),
  );
  const outside = expect.stringContaining('outside the library');
  await waitFor(() =>
    expect(answers).toEqual([8, 'UERG', outside, outside, expect.stringContaining('no file')]),
  );
  expect(readAsStringAsync).toHaveBeenCalledWith(book, { encoding: 'base64', position: 1, length: 3 });
});
