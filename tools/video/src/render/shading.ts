import { Color, Vector3 } from 'three';

import { KEY_LIGHT } from './shadow';
import type { Surface } from './surfaces';
import type { MaterialName } from '../figure/types';
import { getOrbitDirection } from '../math/rotation';
import { smoothstep } from '../math/scalar';
import type { Vec3 } from '../math/vector';

interface Material {
  /** Tints ambient light: skin scatters red into its shadows. */
  readonly ambientTint: Vec3;
  readonly specular: number;
  readonly shininess: number;
  readonly rim: number;
  /** The fraction of the key light that a cast shadow removes. */
  readonly shadow: number;
  readonly isDoubleSided: boolean;
}

// prettier-ignore
export const MATERIALS: Record<MaterialName, Material> = {
  skin: { ambientTint: [1.06, 0.88, 0.82], specular: 0.05, shininess: 22, rim: 0.13, shadow: 0.65, isDoubleSided: false },
  cloth: { ambientTint: [1.05, 1.05, 1.05], specular: 0.008, shininess: 6, rim: 0.06, shadow: 0.65, isDoubleSided: true },
  hair: { ambientTint: [1, 1, 1], specular: 0.04, shininess: 20, rim: 0.05, shadow: 0.65, isDoubleSided: false },
  eye: { ambientTint: [1.4, 1.4, 1.4], specular: 0.9, shininess: 260, rim: 0, shadow: 0.65, isDoubleSided: false },
  matte: { ambientTint: [1, 1, 1], specular: 0, shininess: 1, rim: 0, shadow: 0.65, isDoubleSided: true },
  wall: { ambientTint: [1.75, 1.85, 1.7], specular: 0, shininess: 1, rim: 0, shadow: 0.65, isDoubleSided: false },
  chair: { ambientTint: [1, 1.02, 1], specular: 0, shininess: 1, rim: 0, shadow: 0.3, isDoubleSided: false },
};

const FILL_LIGHT = getOrbitDirection(-65, 5);
const HALF_VECTOR = new Vector3(0, 0, 1).add(KEY_LIGHT).normalize();
const MUSCLE_COLOR = new Color('#9FE870').toArray();
const MUSCLE_OPACITY = 0.9;

const GAMMA_STEPS = 8191;
const GAMMA_TABLE = Float32Array.from(
  { length: GAMMA_STEPS + 1 },
  (_, step) => 0.5 + 254.9 * (step / GAMMA_STEPS) ** (1 / 2.2),
);

const encodeGamma = (value: number) => GAMMA_TABLE[(Math.min(1, value) * GAMMA_STEPS) | 0];

/** sRGB vertex colours. `keyLight` is each vertex's share of it; `emphasis` lights the muscles. */
export function shadeSurface(surface: Surface, keyLight: Float32Array, emphasis: number) {
  const { ambientTint, specular, shininess, rim, shadow } = MATERIALS[surface.material];
  const { normals, colors, exposure, muscleMask } = surface;
  const result = new Float32Array(colors.length);
  const normal = new Vector3();
  for (let vertex = 0; vertex < keyLight.length; vertex++) {
    normal.set(normals[vertex * 3], normals[vertex * 3 + 1], normals[vertex * 3 + 2]);
    const openness = exposure ? exposure[vertex] : 1;
    const visibility = 1 - shadow * (1 - keyLight[vertex]);
    const diffuse = 0.3 * (1 + openness) * visibility * smoothstep(-0.25, 1, normal.dot(KEY_LIGHT));
    const ambient = 0.42 + 0.1 * normal.y + 0.17 * Math.max(0, normal.dot(FILL_LIGHT));
    const alignment = normal.dot(HALF_VECTOR);
    const gloss =
      specular > 0 && alignment > 0.5 ? specular * visibility * alignment ** shininess : 0;
    const grazing = 1 - Math.abs(normal.z);
    const sheen = rim * openness * openness * grazing * grazing * grazing;
    const highlight = muscleMask ? muscleMask[vertex] * emphasis * MUSCLE_OPACITY : 0;
    for (let channel = 0; channel < 3; channel++) {
      const color = colors[vertex * 3 + channel];
      const tint = ambientTint[channel];
      const light = tint * ambient * (openness + (1 - openness) * 0.3 * tint * tint) + diffuse;
      const lit = encodeGamma(color * light + gloss + sheen * (color + 0.5));
      const glow = encodeGamma(MUSCLE_COLOR[channel] * (0.6 + 0.75 * diffuse));
      result[vertex * 3 + channel] = lit + (glow - lit) * highlight;
    }
  }
  return result;
}
