import polyline from "@mapbox/polyline";
import { strFromU8, strToU8 } from "fflate";
import Flatbush from "flatbush";
import type { Bounds, Ring } from "@/types/geometry";
import { getVertexBounds } from "@/utils/bounds";
import { BLOB_TABLE_LAYOUT, buildBlobTable, readBlob } from "./blobTable";
import { decodeSections, encodeSections } from "./sectionFile";

/** Shapes behind an R-tree. Each record is a JSON pair of polyline-encoded outer and inner rings. */
const SHAPE_FILE_LAYOUT = {
  tree: "uint8",
  tags: "uint32",
  ...BLOB_TABLE_LAYOUT,
} as const;

const COORDINATE_DECIMALS = 6;
const TREE_NODE_SIZE = 16;

export interface ShapeRings {
  outerRings: Ring[];
  innerRings: Ring[];
}

export interface Shape extends ShapeRings {
  /** Defined by the file's owner: a place index, or a base map layer. */
  tag: number;
}

export interface ShapeMatch {
  shapeIndex: number;
  tag: number;
  bounds: Bounds;
}

export interface ShapeFile {
  tags: Uint32Array;
  /** The shapes whose bounding box intersects `bounds`. Decodes no ring. */
  findShapes: (bounds: Bounds) => ShapeMatch[];
  readRings: (shapeIndex: number) => ShapeRings;
}

function buildTree(shapes: readonly Shape[]): Uint8Array {
  // Flatbush rejects an empty tree.
  if (shapes.length === 0) return new Uint8Array(0);
  const tree = new Flatbush(shapes.length, TREE_NODE_SIZE);
  for (const shape of shapes) {
    const { west, south, east, north } = getVertexBounds(shape.outerRings.flat());
    tree.add(west, south, east, north);
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

export function encodeShapeFile(shapes: readonly Shape[]): Uint8Array {
  const encodeRings = (rings: Ring[]) =>
    rings.map((ring) => polyline.encode(ring, COORDINATE_DECIMALS));
  const records = shapes.map(({ outerRings, innerRings }) =>
    strToU8(JSON.stringify([encodeRings(outerRings), encodeRings(innerRings)])),
  );
  return encodeSections(SHAPE_FILE_LAYOUT, {
    tree: buildTree(shapes),
    tags: Uint32Array.from(shapes, (shape) => shape.tag),
    ...buildBlobTable(records),
  });
}

export function decodeShapeFile(bytes: Uint8Array): ShapeFile {
  const sections = decodeSections(SHAPE_FILE_LAYOUT, bytes);
  const { tags, tree: treeBytes } = sections;
  const tree = tags.length > 0 ? Flatbush.from(treeBytes.buffer, treeBytes.byteOffset) : null;
  const decodeRings = (texts: string[]) =>
    texts.map((text) => polyline.decode(text, COORDINATE_DECIMALS));
  return {
    tags,
    findShapes(bounds) {
      const matches: ShapeMatch[] = [];
      tree?.search(
        bounds.west,
        bounds.south,
        bounds.east,
        bounds.north,
        (shapeIndex, west, south, east, north) => {
          matches.push({
            shapeIndex,
            tag: tags[shapeIndex]!,
            bounds: { south, west, north, east },
          });
          return false;
        },
      );
      return matches;
    },
    readRings(shapeIndex) {
      // Polylines are ASCII, and Latin-1 decoding needs no `TextDecoder`.
      const text = strFromU8(readBlob(sections, shapeIndex), true);
      const [outer, inner] = JSON.parse(text) as [string[], string[]];
      return { outerRings: decodeRings(outer), innerRings: decodeRings(inner) };
    },
  };
}
