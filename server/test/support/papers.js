import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import PDFDocument from "pdfkit";
import yauzl from "yauzl";
import { samplePdf } from "./samples.js";

export const uploadPdf = async (staff, ...pages) =>
  (await staff.upload(await samplePdf(...pages), { kind: "document", name: "scan.pdf" })).fileUrl;

/** Files `bytes`, or a made-up PDF, for a booking, or for the `projectId` given in its place. */
export async function filePaper(portal, { booking, bytes, ...values }) {
  const staff = portal.staff("projects");
  const content = bytes ?? (await samplePdf(values.title ?? "A paper"));
  const { fileUrl } = await staff.upload(content, { kind: "document", name: "scan" });
  const body = { paper: "agreement", bookingId: booking?.id, fileUrl, ...values };
  const { id } = await staff.post(booking ? "/staff/documents" : "/staff/documents/shared", body);
  return { id, fileUrl };
}

/** path → bytes */
export async function unzipped(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on("entry", (entry) => entries.push(entry))
      .on("end", resolve)
      .on("error", reject),
  );
  const read = async (entry) => buffer(await promisify(zip.openReadStream.bind(zip))(entry));
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.fileName, await read(entry)])),
  );
}

export function lockedPdf(userPassword) {
  const doc = new PDFDocument({ userPassword, pdfVersion: "1.7" });
  doc.text("Locked").end();
  return buffer(doc);
}

const uint32s = (...values) =>
  Buffer.from(values.map((value) => value.toString(16).padStart(8, "0")).join(""), "hex");

const segment = (number, type, ...parts) => {
  const data = Buffer.concat(parts);
  return Buffer.concat([uint32s(number), Buffer.of(type, 0, 1), uint32s(data.length), data]);
};

// In fax coding: 32 white pixels and 32 black, then 63 rows like the one above.
const FAX_ROWS = `001${"00011011"}${"000001101010"}${"11".repeat(63)}`.padEnd(160, "0");

// Both are 64 pixels square: white on the left, black on the right.
const SCANS = {
  JBIG2Decode: {
    depth: 1,
    bytes: Buffer.concat([
      segment(0, 48, uint32s(64, 64, 0, 0), Buffer.of(0, 0, 0)),
      segment(
        1,
        38,
        uint32s(64, 64, 0, 0),
        Buffer.of(0, 1, ...FAX_ROWS.match(/.{8}/g).map((bits) => parseInt(bits, 2))),
      ),
    ]),
  },
  JPXDecode: {
    depth: 8,
    bytes: Buffer.from(
      "AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAQAAAAEAAAQcHAAAAAAAPY29scgEAAAAAABEAAADaanAyY/9P/1EAKQAAAAAAQAAAAEAAAAAAAAAAAAAAAEAAAABAAAAAAAAAAAAAAQcBAf9SAAwAAAABAAUEBAAB/1wAE0BASEhQSEhQSEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAWQAB/5PfgDACl0xQqE/H2goAAWCLdt/H2hQAF9bjOC5/ovp4f8/ANCIaDmRXCZ/0AADAYUXPwDw2nkHjfcvGRJQe/iSO/3/PwBhfpsc//wr/2Q==",
      "base64",
    ),
  },
};

/** Three pages as offices send them: a JBIG2 scan, a JPEG 2000 scan, and text with no embedded font. */
export function scannedPdf() {
  const doc = new PDFDocument({ autoFirstPage: false });
  for (const [Filter, { depth, bytes }] of Object.entries(SCANS)) {
    const image = doc.ref({
      Type: "XObject",
      Subtype: "Image",
      Width: 64,
      Height: 64,
      ColorSpace: "DeviceGray",
      BitsPerComponent: depth,
      Filter,
    });
    image.end(bytes);
    doc.addPage({ size: [400, 100] }).page.xobjects.Scan = image;
    doc.addContent("400 0 0 100 0 0 cm /Scan Do");
  }
  doc
    .addPage({ size: [400, 100], margin: 0 })
    .font("Times-Bold")
    .fontSize(70)
    .text("DEED 1204");
  doc.end();
  return buffer(doc);
}
