import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.document, "unsent");

export const spareFiles = {
  list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  read: (name) => new File(folder(), name).text(),
  /** Written elsewhere first, since a write to a full disk leaves its file empty. */
  async write(name, text) {
    const whole = new File(Paths.document, "unsent.next");
    whole.write(text);
    folder().create({ idempotent: true });
    await whole.move(new File(folder(), name), { overwrite: true });
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
