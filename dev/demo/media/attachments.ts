import { readFileSync } from "node:fs";
import path from "node:path";
import type { MatrixUser } from "../../../test/bridges";
import type { BasicEvent } from "../../../test/homeserver";
import { createPdf } from "./pdf";
import { renderPicture, type Picture } from "./picture";

export type DemoAttachment = { fileName: string } & (
  | { kind: "photo" | "sticker"; picture: Picture }
  /** `fileName` names a file in this directory. */
  | { kind: "video"; poster: Picture; durationMs: number }
  | { kind: "pdf"; lines: string[] }
);

async function uploadFile(
  uploader: MatrixUser,
  content: Buffer,
  mimetype: string
) {
  return {
    url: await uploader.uploadMedia(content, mimetype),
    info: { mimetype, size: content.length }
  };
}

async function uploadPicture(uploader: MatrixUser, picture: Picture) {
  const { url, info } = await uploadFile(
    uploader,
    renderPicture(picture),
    "image/png"
  );
  return { url, info: { ...info, w: picture.width, h: picture.height } };
}

/** Uploads the attachment's files, and returns the event that refers to them. */
export async function uploadAttachment(
  uploader: MatrixUser,
  attachment: DemoAttachment,
  caption: string
): Promise<BasicEvent> {
  const type = "m.room.message";
  const text = {
    body: caption || attachment.fileName,
    filename: attachment.fileName
  };
  switch (attachment.kind) {
    case "photo":
      return {
        type,
        content: {
          msgtype: "m.image",
          ...text,
          ...(await uploadPicture(uploader, attachment.picture))
        }
      };
    case "sticker":
      return {
        type: "m.sticker",
        content: {
          ...text,
          ...(await uploadPicture(uploader, attachment.picture))
        }
      };
    case "pdf":
      return {
        type,
        content: {
          msgtype: "m.file",
          ...text,
          ...(await uploadFile(
            uploader,
            createPdf(attachment.lines),
            "application/pdf"
          ))
        }
      };
    case "video": {
      const poster = await uploadPicture(uploader, attachment.poster);
      const video = await uploadFile(
        uploader,
        readFileSync(path.join(__dirname, attachment.fileName)),
        "video/mp4"
      );
      const info = {
        ...poster.info,
        ...video.info,
        duration: attachment.durationMs,
        thumbnail_url: poster.url,
        thumbnail_info: poster.info
      };
      return {
        type,
        content: { msgtype: "m.video", ...text, url: video.url, info }
      };
    }
  }
}
