export type Vector = readonly [number, number, number];

/** Returns `origin + direction * length`. */
export function translatePoint(origin: Vector, direction: Vector, length: number): Vector {
  return [origin[0] + direction[0] * length, origin[1] + direction[1] * length, origin[2] + direction[2] * length];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return translatePoint([0, 0, 0], vector, factor);
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return translatePoint(first, second, -1);
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.sqrt(computeDotProduct(vector, vector)));
}

export interface Ray {
  origin: Vector;
  direction: Vector;
}

/** Signed distance along `ray` to the plane through `point` with `normal`. */
export function intersectPlane(ray: Ray, point: Vector, normal: Vector): number {
  return computeDotProduct(subtractVectors(point, ray.origin), normal) / computeDotProduct(ray.direction, normal);
}
