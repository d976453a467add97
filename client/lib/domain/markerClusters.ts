export interface ClusterPoint {
  id: string;
  lat: number;
  lng: number;
}

export interface Cluster<Point> {
  lat: number;
  lng: number;
  points: [Point, ...Point[]];
}

/**
 * Groups the points that lie within `radiusDegrees` of a cluster's first point. A cluster stays at that point, so
 * no two clusters are closer than the radius. Indonesia is near the equator, where both axes have the same scale.
 */
export function clusterPoints<Point extends ClusterPoint>(points: Point[], radiusDegrees: number): Cluster<Point>[] {
  const clusters: Cluster<Point>[] = [];
  for (const point of points) {
    const cluster = clusters.find(({ lat, lng }) => Math.hypot(lat - point.lat, lng - point.lng) < radiusDegrees);
    if (cluster) cluster.points.push(point);
    else clusters.push({ lat: point.lat, lng: point.lng, points: [point] });
  }
  return clusters;
}
