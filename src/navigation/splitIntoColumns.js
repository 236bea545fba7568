const LIST_SCREENS = ["Freezer", "Rack", "Samples", "CustodyLog"];

/**
 * Distributes one stack's `routes` over `columnCount` columns: the tab's first screen, the lists
 * opened from it, and the details. With two columns the lists share the first.
 */
export function splitIntoColumns(routes, columnCount) {
  if (columnCount === 1) return [{ name: "root", routes }];
  const [rootRoute, ...otherRoutes] = routes;
  const firstDetailIndex = otherRoutes.findIndex((route) => !LIST_SCREENS.includes(route.name));
  const listCount = firstDetailIndex < 0 ? otherRoutes.length : firstDetailIndex;
  const listRoutes = otherRoutes.slice(0, listCount);
  const detailColumn = { name: "detail", routes: otherRoutes.slice(listCount) };
  if (columnCount === 2)
    return [{ name: "root", routes: [rootRoute, ...listRoutes] }, detailColumn];
  return [
    { name: "root", routes: [rootRoute] },
    { name: "list", routes: listRoutes },
    detailColumn,
  ];
}
