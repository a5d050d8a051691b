import { encodeRegionFile } from "@/services/regions/regionFile";
import { createRegionIndex } from "@/services/regions/regionIndex";
import { buildBaseMap } from "./baseMap";
import { buildBoundaries, readCountryOutlines } from "./boundaries";
import { writeGeographyFile } from "./files";
import { readGeonamesRecords } from "./geonames";
import { buildRegionNames } from "./regionNames";
import { buildTownRows } from "./towns";

const records = readGeonamesRecords();
const countryOutlines = readCountryOutlines();
const boundaries = buildBoundaries(countryOutlines, records);
const regionIndex = createRegionIndex(encodeRegionFile(boundaries));

writeGeographyFile("region_names.json", buildRegionNames(), 2);
writeGeographyFile("region_boundaries.json", boundaries, 3);
writeGeographyFile("towns.json", buildTownRows(records, regionIndex), 1);
writeGeographyFile("base_map.json", buildBaseMap(countryOutlines.values()), 2);
