import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { LIMITS } from "@tih/rules";
import sharp from "sharp";
import { makeJpeg } from "../support/index.js";
import {
  assertFields,
  assertReply,
  inspect,
  serverForSuite,
  statusesOf,
} from "../support/suite.js";

const server = await serverForSuite();
const fleet = await server.createFleet();
const { client } = fleet.driver;
const jpeg = await makeJpeg({ width: 1600, height: 1200, grainy: true });
const small = await makeJpeg();

async function defectWithPhotos(count) {
  const photoIds = Array.from({ length: count }, () => randomUUID());
  const [{ id }] = (await inspect(fleet, { defects: [{ photoIds }] })).defects;
  return { id, photoIds, uris: photoIds.map((photoId) => `/defects/${id}/photos/${photoId}`) };
}

describe("a photo", () => {
  it("comes back byte for byte, and as a thumbnail", async () => {
    const { id, photoIds, uris } = await defectWithPhotos(1);
    assertReply(await client.uploadPhoto(id, photoIds[0], jpeg), 201, { id: photoIds[0] });
    const { headers, body } = await fleet.admin.client.get(uris[0]);
    assert.equal(headers.get("content-type"), "image/jpeg");
    assert.ok(body.equals(jpeg));
    const thumbnail = await client.read(`${uris[0]}?size=thumb`);
    assertFields(await sharp(thumbnail).metadata(), { width: 320, height: 240 });
  });

  it("S9: is listed once it has arrived, in the order taken", async () => {
    const { id, photoIds, uris } = await defectWithPhotos(3);
    for (const position of [2, 0]) await client.uploadPhoto(id, photoIds[position], small);
    assertFields(await fleet.admin.client.read(`/defects/${id}`), {
      photoIds,
      photoUris: [uris[0], uris[2]],
    });
    assertReply(await client.get(uris[1]), 404);
  });

  it("is stored once when sent eight times at once, and never replaced", async () => {
    const { id, photoIds } = await defectWithPhotos(1);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => client.uploadPhoto(id, photoIds[0], small)),
    );
    assert.deepEqual(statusesOf(replies), [201, ...Array(7).fill(409)]);
    assertReply(await client.uploadPhoto(id, photoIds[0], jpeg), 422, { code: "id_conflict" });
  });

  it("that the record does not name fits only beside those that it does", async () => {
    const { id, photoIds } = await defectWithPhotos(3);
    const extras = await Promise.all(
      Array.from({ length: 4 }, () => client.uploadPhoto(id, randomUUID(), small)),
    );
    assert.deepEqual(statusesOf(extras), [201, 201, 422, 422]);
    for (const photoId of photoIds) assertReply(await client.uploadPhoto(id, photoId, small), 201);
  });

  it("loses its location and stays upright, and its retry is still known", async () => {
    const located = await makeJpeg({ withLocation: true, orientation: 6 });
    assert.ok((await sharp(located).metadata()).exif);
    const { id, photoIds, uris } = await defectWithPhotos(1);
    await client.uploadPhoto(id, photoIds[0], located);
    for (const uri of [uris[0], `${uris[0]}?size=thumb`]) {
      assertFields(await sharp(await client.read(uri)).metadata(), {
        exif: undefined,
        width: 48,
        height: 64,
      });
    }
    assertReply(await client.uploadPhoto(id, photoIds[0], located), 409);
  });

  it("with a wrong spectral range in its scan header is stored, mended", async () => {
    const { id, photoIds, uris } = await defectWithPhotos(2);
    for (const [index, bytes] of [jpeg, await makeJpeg({ withLocation: true })].entries()) {
      const samsung = Buffer.from(bytes);
      const scan = samsung.lastIndexOf(Buffer.from([0xff, 0xda]));
      samsung[scan + samsung.readUInt16BE(scan + 2)] = 0;
      await assert.rejects(sharp(samsung).toBuffer(), /Invalid SOS parameters/);
      assertReply(await client.uploadPhoto(id, photoIds[index], samsung), 201);
    }
    assert.ok((await client.read(uris[0])).equals(jpeg));
  });

  it("that is progressive comes back byte for byte", async () => {
    const progressive = await sharp(small).jpeg({ progressive: true }).toBuffer();
    const { id, photoIds, uris } = await defectWithPhotos(1);
    await client.uploadPhoto(id, photoIds[0], progressive);
    assert.ok((await client.read(uris[0])).equals(progressive));
  });

  it("loses what is kept in a comment or after its end", async () => {
    const place = Buffer.from("43.65N 79.38W");
    const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0, place.length + 2]), place]);
    const { id, photoIds, uris } = await defectWithPhotos(2);
    await client.uploadPhoto(
      id,
      photoIds[0],
      Buffer.concat([small.subarray(0, 2), comment, small.subarray(2)]),
    );
    await client.uploadPhoto(id, photoIds[1], Buffer.concat([small, place, small]));
    for (const uri of uris) assert.ok(!(await client.read(uri)).includes(place));
  });
});

describe("an upload", async () => {
  const { id, photoIds } = await defectWithPhotos(1);

  for (const [what, status, message, bytes] of [
    ["a PNG", 422, /must be a JPEG/, await sharp(small).png().toBuffer()],
    ["an empty file", 422, /must be a JPEG/, Buffer.alloc(0)],
    ["half a JPEG", 422, /cut short/, jpeg.subarray(0, jpeg.length / 2)],
    ["too many pixels", 422, /25 megapixels/, await makeJpeg({ width: 6000, height: 4500 })],
    ["too many bytes", 413, /5 MB/, Buffer.concat([small, Buffer.alloc(LIMITS.photoBytes)])],
  ]) {
    it(`of ${what} is refused, and nothing is stored`, async () => {
      const reply = await client.uploadPhoto(id, photoIds[0], bytes);
      assertReply(reply, status, { field: "photo" });
      assert.match(reply.body.message, message);
      assertFields(await fleet.admin.client.read(`/defects/${id}`), { photoUris: [] });
    });
  }

  it("that is not a whole form says what is missing", async () => {
    const path = `/defects/${id}/photos`;
    const form = new FormData();
    form.append("id", photoIds[0]);
    assertReply(await client.post(path, form), 422, { field: "photo" });
    assertReply(await client.uploadPhoto(id, "one", small), 422, { field: "id" });
    assertReply(await client.post(path, { id: photoIds[0] }), 400);
    assertReply(
      await client.post(path, "--x\r\nbroken", {
        "content-type": "multipart/form-data; boundary=x",
      }),
      400,
    );
  });
});
