import type { Exercise } from '../../../../src/domain/exercise';
import type { Pose } from '../pose/types';
import type { BodyPoint } from '../rig/bodyPoints';
import type { Camera } from '../scene/camera';
import type { MuscleSelection } from '../scene/muscles';
import type { Furniture } from '../scene/props';

export type MoveDirection = 'left' | 'up' | 'down' | 'forward' | 'back';

/** Arrows are laid out on the screen, in centimetres. An angle of 0 is right and 90 is up. */
interface ArrowPlacement {
  /** [right, up] */
  readonly shift?: readonly [number, number];
  /** Hides the arrow until this progress, for a press or for the second part of a move. */
  readonly appearsAt?: number;
}

/** Follows the path of a body point over a range of progress. */
interface TracedArrow extends ArrowPlacement {
  readonly trace: BodyPoint;
  readonly range?: readonly [number, number];
}

/** A straight arrow centred on a body point's position at the peak. */
interface StraightArrow extends ArrowPlacement {
  readonly at: BodyPoint;
  readonly angle: number;
  readonly length?: number;
}

/** An arc between two angles around a body point's position at the peak. */
interface CurvedArrow extends ArrowPlacement {
  readonly at: BodyPoint;
  readonly arc: readonly [number, number];
  readonly radius: number;
  /** Scales the height: about 0.3 reads as a turn about the vertical axis. */
  readonly flatten?: number;
}

export type Arrow = TracedArrow | StraightArrow | CurvedArrow;

export interface ClipDefinition extends Furniture {
  readonly camera: Camera;
  /** Changes from sitting with the hands on the thighs, or from standing with the arms down. */
  readonly start?: Pose;
  /** Key poses, each given as changes from the one before. The last is the peak. */
  readonly move: readonly Pose[];
  /**
   * By default the move flows through its keys and the return retraces it. `steps` pauses at each
   * key; `cycle` goes once through the keys and on to the start over move and return together.
   */
  readonly path?: 'steps' | 'cycle';
  readonly arrows: readonly Arrow[];
  readonly muscles: MuscleSelection;
  /** Draws the starting silhouette behind the figure, for small movements. */
  readonly outline?: boolean;
  /** For a bilateral exercise: a point, and where the left side's peak takes it from neutral. */
  readonly leftSide?: readonly [BodyPoint, MoveDirection];
}

export type ClipDefinitions = Readonly<Record<string, ClipDefinition>>;

export type Clip = ClipDefinition & Pick<Exercise, 'id' | 'position' | 'bilateral' | 'tempo'>;
