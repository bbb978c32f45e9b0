import { clamp } from 'es-toolkit/math';

import type { Coordinates } from '@/logic/geo';

/** Mapbox's tile size, so that a zoom level has the same scale here as on a phone. */
const TILE_SIZE = 512;
const MIN_ZOOM = 3;
const MAX_ZOOM = 18;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** `x` and `y` are the Web Mercator position of the view's centre, from 0 to 1. */
export type Camera = Point & { zoom: number };

export function getWorldSize(camera: Camera): number {
  return TILE_SIZE * 2 ** camera.zoom;
}

export function createCamera({ lat, lon }: Coordinates, zoom: number): Camera {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lon / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI), zoom };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  const worldSize = getWorldSize(camera);
  return { ...camera, x: camera.x - offset.x / worldSize, y: camera.y - offset.y / worldSize };
}

export function zoomCamera(camera: Camera, zoomDelta: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) };
}

/** Returns the position of `coordinates` in a view of `size`. */
export function projectToView(coordinates: Coordinates, camera: Camera, size: Size): Point {
  const { x, y } = createCamera(coordinates, camera.zoom);
  const worldSize = getWorldSize(camera);
  return {
    x: (x - camera.x) * worldSize + size.width / 2,
    y: (y - camera.y) * worldSize + size.height / 2,
  };
}

/** Returns the area in a view of `size`, in degrees. */
export function getBounds(
  camera: Camera,
  size: Size,
): [west: number, south: number, east: number, north: number] {
  const halfWidth = size.width / 2 / getWorldSize(camera);
  const halfHeight = size.height / 2 / getWorldSize(camera);
  const toLon = (x: number): number => (x - 0.5) * 360;
  const toLat = (y: number): number =>
    (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return [
    toLon(camera.x - halfWidth),
    toLat(camera.y + halfHeight),
    toLon(camera.x + halfWidth),
    toLat(camera.y - halfHeight),
  ];
}
