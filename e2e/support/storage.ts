/** The size of each file in a folder of the app's private file system, by its name. */
export const storedFiles = (page, path) =>
  page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) folder = await folder.getDirectoryHandle(name, { create: true });
    const handles = await Array.fromAsync(folder.values());
    return Object.fromEntries(
      await Promise.all(handles.map(async (file) => [file.name, (await file.getFile()).size])),
    );
  }, path.split('/'));

/** Cuts a file to `cutTo` bytes, or writes zeros over 4 KB of it from `zeroAt`. */
export const spoilFile = (page, path, damage) =>
  page.evaluate(
    async ([names, { cutTo, zeroAt }]) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      const file = await (
        await folder.getFileHandle(names.at(-1))
      ).createWritable({ keepExistingData: true });
      if (cutTo === undefined)
        await file.write({ type: 'write', position: zeroAt, data: new Uint8Array(4096) });
      else await file.truncate(cutTo);
      await file.close();
    },
    [path.split('/'), damage],
  );
