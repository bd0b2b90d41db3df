import { countRecognisedHeaders } from '@childcare/core/roster/columns.ts';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROW_COUNT } from '@childcare/core/roster/routes.ts';
import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { isUtf8 } from 'node:buffer';
import type { IncomingMessage } from 'node:http';
import getRawBody from 'raw-body';
import { readSheet } from 'read-excel-file/node';
import { InvalidInputError } from '../../http/errors.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 20;
const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function createFileError(code: string, userMessage: string): InvalidInputError {
  return new InvalidInputError(code, `the roster was refused with code ${code}`, { file: userMessage });
}

function createTooLargeError(): InvalidInputError {
  return createFileError(
    'roster_too_large',
    'A roster can have up to 10,000 rows and 5 MB. Split it into smaller files.',
  );
}

/** The delimiter that gives the best header row, or for unknown headers the widest row. */
function chooseDelimiter(text: string): string {
  const lines = text.split(/\r\n|\r|\n/, SAMPLE_LINE_COUNT);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(
      ...lines.map((line) => 100 * countRecognisedHeaders(line.split(delimiter)) + line.split(delimiter).length),
    ),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function readCsv(bytes: Buffer): string[][] {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createFileError(
      'roster_not_utf8',
      'Names in this file can’t be read correctly. Save it as “CSV UTF-8” or as .xlsx, and choose it again.',
    );
  }
  const text = bytes.toString();
  try {
    return parse(text, {
      delimiter: chooseDelimiter(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? createFileError('roster_unreadable', `A quotation mark after row ${String(error.records)} is never closed.`)
      : error;
  }
}

function getUnzippedByteCount(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

async function readWorkbook(bytes: Buffer): Promise<string[][]> {
  if (getUnzippedByteCount(bytes) > MAX_UNZIPPED_BYTES) {
    throw createTooLargeError();
  }
  const rows = await readSheet(bytes);
  // A date cell is read as midnight UTC.
  return rows.map((cells) =>
    cells.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
  );
}

/** The cells of a CSV file or of a workbook's first sheet. */
export async function readTable(request: IncomingMessage): Promise<string[][]> {
  const bytes = await getRawBody(request, { limit: MAX_ROSTER_BYTES }).catch(() => {
    request.resume();
    throw createTooLargeError();
  });
  const rows = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? await readWorkbook(bytes).catch((error: unknown) => {
        throw error instanceof InvalidInputError
          ? error
          : createFileError(
              'roster_unreadable',
              'This isn’t a readable .xlsx file. Save it again as .xlsx or “CSV UTF-8”.',
            );
      })
    : readCsv(bytes);
  // The header row does not count.
  if (rows.filter((cells) => cells.some(Boolean)).length > MAX_ROSTER_ROW_COUNT + 1) {
    throw createTooLargeError();
  }
  return rows;
}
