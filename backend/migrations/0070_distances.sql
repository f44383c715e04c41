-- Up Migration

-- The haversine distance on a sphere with the Earth's mean radius. Null if an argument is null.
CREATE FUNCTION get_distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 20 AS $$
BEGIN
  RETURN 2 * 6371 * asin(least(1, sqrt(
    sind((lat2 - lat1) / 2) ^ 2 + cosd(lat1) * cosd(lat2) * sind((lng2 - lng1) / 2) ^ 2
  )));
END $$;

-- Positions lie on a 0.01° grid. Returns disjoint segments of grid rows that cover a circle, so
-- that an index on (lat, lng) reads the circle with one range scan for each segment.
CREATE FUNCTION list_grid_segments(center_lat float8, center_lng float8, radius_km float8)
RETURNS TABLE (row_lat float8, min_lng float8, max_lng float8)
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT ROWS 10 AS $$
DECLARE
  lat_radius float8 := degrees(radius_km / 6371);
  lng_radius float8;
BEGIN
  FOR row_index IN floor((center_lat - lat_radius) * 100)..ceil((center_lat + lat_radius) * 100) LOOP
    row_lat := row_index::float8 / 100;
    IF abs(center_lat) + lat_radius >= 90 THEN
      -- A circle around a pole covers every longitude.
      min_lng := -180;
      max_lng := 180;
      RETURN NEXT;
      CONTINUE;
    END IF;

    lng_radius := asind(sind(lat_radius) / cosd(center_lat));
    min_lng := center_lng - lng_radius;
    max_lng := center_lng + lng_radius;
    RETURN NEXT;
    IF abs(center_lng) + lng_radius >= 180 THEN
      -- The segment continues on the other side of the antimeridian.
      min_lng := min_lng - 360 * sign(center_lng);
      max_lng := max_lng - 360 * sign(center_lng);
      RETURN NEXT;
    END IF;
  END LOOP;
END $$;
