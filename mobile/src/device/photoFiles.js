import { Directory, File, Paths } from "expo-file-system";

// Records hold a photo's id, never its path: an iOS update moves the documents folder.
const folder = () => new Directory(Paths.document, "photos");
const fileFor = (id) => new File(folder(), `${id}.jpg`);

const ifStored = (read) => async (id) => {
  const file = fileFor(id);
  return file.exists ? read(file) : null;
};

async function save(id, temporaryUri) {
  folder().create({ idempotent: true });
  await new File(temporaryUri).move(fileFor(id), { overwrite: true });
}

export const photoFiles = {
  save,
  async saveDataUri(id, dataUri) {
    const whole = new File(Paths.cache, `${id}.jpg`);
    whole.write(dataUri.slice(dataUri.indexOf(",") + 1), { encoding: "base64" });
    await save(id, whole.uri);
  },
  uri: ifStored((file) => file.uri),
  dataUri: ifStored(async (file) => `data:image/jpeg;base64,${await file.base64()}`),
  formPart: ifStored((file) => ({ uri: file.uri, name: file.name, type: "image/jpeg" })),
  remove: ifStored((file) => file.delete()),
  async list() {
    const files = folder().exists ? folder().list() : [];
    return files.map((file) => file.name.replace(/\.jpg$/, ""));
  },
};
