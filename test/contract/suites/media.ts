import { expectError, type Fixtures } from "../fixtures";

const MEDIA_PATH = "/_matrix/client/v1/media";

const onePixelPng = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==",
  "base64"
);

export function defineMediaTests({ createApi, createClient }: Fixtures): void {
  async function uploadImage() {
    const { api } = await createClient();
    const contentUri = await api.uploadMedia(onePixelPng, "image/png");
    return { api, serverAndMediaId: contentUri.slice("mxc://".length) };
  }

  test("a download returns the uploaded bytes", async () => {
    const { api, serverAndMediaId } = await uploadImage();

    const response = await api.fetchResponse(
      "GET",
      `${MEDIA_PATH}/download/${serverAndMediaId}`
    );

    expect(response.bytes).toEqual(onePixelPng);
  });

  test("a thumbnail is an image", async () => {
    const { api, serverAndMediaId } = await uploadImage();

    const response = await api.fetchResponse(
      "GET",
      `${MEDIA_PATH}/thumbnail/${serverAndMediaId}`,
      { query: { width: 96, height: 96, method: "crop" } }
    );

    expect(response.headers["content-type"]).toBe("image/png");
  });

  test("a download needs a token", async () => {
    const { serverAndMediaId } = await uploadImage();

    await expectError(
      createApi().get(`${MEDIA_PATH}/download/${serverAndMediaId}`),
      401,
      "M_MISSING_TOKEN"
    );
  });

  test("the legacy download route does not find new media", async () => {
    const { api, serverAndMediaId } = await uploadImage();

    await expectError(
      api.get(`/_matrix/media/v3/download/${serverAndMediaId}`),
      404,
      "M_NOT_FOUND"
    );
  });

  test("the upload limit is 50 MiB", async () => {
    const { api } = await createClient();

    expect(await api.get(`${MEDIA_PATH}/config`)).toEqual({
      "m.upload.size": 52_428_800
    });
  });
}
