import { execFile, type ExecFileException } from 'node:child_process';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import type { Bounds } from '@/core/geo/bounds';
import { Refusal } from '@/core/refusal';
import type { CalendarDate } from '@/core/time/types';

import { trimCutWay } from './cutWays';
import type { OsmFeature } from './feature';

const MAX_FILE_MB = 50;

/** Files without their history are stamped 1970, long before OpenStreetMap began. */
const EARLIEST_DATE = '2004';

type FileInfo = {
  header: { boxes: [number, number, number, number][]; option: { timestamp?: string } };
  data: { timestamp?: { last: string } };
};

async function osmium(...args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)('osmium', args)).stdout;
  } catch (error) {
    const { code, stderr = '' } = error as ExecFileException;
    throw code === 'ENOENT'
      ? new Refusal('failed-precondition', 'Install osmium-tool first. See docs/maps.md.')
      : new Refusal(
          'invalid-argument',
          `That is no readable OpenStreetMap extract. ${stderr.trim()}`,
        );
  }
}

function sizeOf(file: string): number {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal('not-found', `There is no file at ${file}.`);
  return stats.size;
}

/** Reads a whole extract, to find out that it is sound, and what it says of its bounds and date. */
export async function inspectExtract(
  file: string,
  maxMb = MAX_FILE_MB,
): Promise<{ bounds?: Bounds; date: CalendarDate | null }> {
  if (sizeOf(file) > maxMb * 1e6) {
    throw new Refusal(
      'invalid-argument',
      `${file} is over ${maxMb} MB. Cut your district out with "osmium extract" first.`,
    );
  }

  const info = await osmium('fileinfo', '--extended', '--json', path.resolve(file));
  const { header, data } = JSON.parse(info) as FileInfo;
  const [bounds] = header.boxes.map(([west, south, east, north]) => ({ west, south, east, north }));
  const timestamp = header.option.timestamp ?? data.timestamp?.last ?? '';
  return { bounds, date: timestamp > EARLIEST_DATE ? timestamp.slice(0, 10) : null };
}

const linesOf = (file: string) => createInterface({ input: createReadStream(file) });

async function* trimmedLines(file: string) {
  for await (const line of linesOf(file)) yield `${trimCutWay(line)}\n`;
}

async function filterTags(file: string, filters: string[], output: string): Promise<string> {
  await osmium('tags-filter', `--output=${output}`, file, ...filters);
  return output;
}

/** With `filters`, osmium drops all else first, which makes a whole city small enough to read. */
export async function* readFeatures(file: string, filters?: string[]): AsyncGenerator<OsmFeature> {
  const folder = await mkdtemp(path.join(tmpdir(), 'noonish-map-'));
  const whole = path.resolve(file);
  const filtered = path.join(folder, 'filtered.osm.pbf');
  const located = path.join(folder, 'located.opl');
  const trimmed = path.join(folder, 'trimmed.opl');
  const exported = path.join(folder, 'features.geojsonseq');
  try {
    await osmium(
      'add-locations-to-ways',
      '--ignore-missing-nodes',
      '--output-format=opl,add_metadata=false',
      `--output=${located}`,
      filters ? await filterTags(whole, filters, filtered) : whole,
    );
    await pipeline(trimmedLines(located), createWriteStream(trimmed));
    await osmium(
      'export',
      '--index-type=none',
      '--add-unique-id=type_id',
      '--format-option=print_record_separator=false',
      `--output=${exported}`,
      trimmed,
    );
    for await (const line of linesOf(exported)) yield JSON.parse(line) as OsmFeature;
  } finally {
    await rm(folder, { recursive: true });
  }
}
