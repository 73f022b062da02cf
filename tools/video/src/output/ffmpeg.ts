import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { listIndices } from '../math/scalar';
import { FRAMES_PER_SECOND } from '../motion/timeline';
import { FRAME_SIZE } from '../render/renderer';

const RAW_VIDEO = `-f rawvideo -s ${FRAME_SIZE}x${FRAME_SIZE} -r ${FRAMES_PER_SECOND}`;
const BT709_FILTER = 'scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int';
const COLOR_TAGS =
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv';
/** One keyframe for the whole clip, so that a long hold adds almost nothing. */
const H264_OPTIONS =
  '-c:v libx264 -preset slow -crf 21.5 -profile:v high -level 3.1 -x264-params keyint=infinite:scenecut=0';

async function runCommand(command: string, args: string[], input: Iterable<Buffer> = []) {
  const result = promisify(execFile)(command, ['-v', 'error', ...args], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  if (result.child.stdin) Readable.from(input).pipe(result.child.stdin);
  return (await result).stdout;
}

function splitFrames(data: Buffer, frameCount: number): Buffer[] {
  const length = data.length / frameCount;
  return listIndices(frameCount).map((index) =>
    data.subarray(index * length, (index + 1) * length),
  );
}

/** Encodes RGBA frames. A buffer that appears several times is converted to YUV only once. */
export async function encodeVideo(frames: readonly Buffer[], path: string): Promise<void> {
  const distinctFrames = [...new Set(frames)];
  const conversion = `${RAW_VIDEO} -pix_fmt rgba -i - -vf ${BT709_FILTER} -f rawvideo -pix_fmt yuv420p -`;
  const yuvFrames = splitFrames(
    await runCommand('ffmpeg', conversion.split(' '), distinctFrames),
    distinctFrames.length,
  );
  const encoding = `${RAW_VIDEO} -pix_fmt yuv420p -i - ${H264_OPTIONS} ${COLOR_TAGS} -movflags +faststart -y`;
  const input = frames.map((frame) => yuvFrames[distinctFrames.indexOf(frame)]);
  await runCommand('ffmpeg', [...encoding.split(' '), path], input);
}

/** The frames with the given ascending, distinct indices, as RGBA. */
export async function decodeFrames(path: string, indices: readonly number[]): Promise<Buffer[]> {
  const filter = `select='${indices.map((index) => `eq(n,${index})`).join('+')}'`;
  const output = `-vf ${filter} -fps_mode passthrough -frames:v ${indices.length} -f rawvideo -pix_fmt rgba -`;
  return splitFrames(
    await runCommand('ffmpeg', ['-i', path, ...output.split(' ')]),
    indices.length,
  );
}

export interface StreamInfo {
  readonly codec_name: string;
  readonly width?: number;
  readonly height?: number;
  readonly r_frame_rate: string;
  readonly nb_frames: string;
}

export async function probeStreams(path: string): Promise<StreamInfo[]> {
  const output = await runCommand('ffprobe', ['-show_streams', '-of', 'json', path]);
  return (JSON.parse(output.toString()) as { streams: StreamInfo[] }).streams;
}
