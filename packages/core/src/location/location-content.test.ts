import { createLocationContent, parseLocation } from "./location-content";

test.each([
  ["geo:52.52,13.405", 52.52, 13.405, null],
  ["geo:-33.8568,-70.6483;u=35.5", -33.8568, -70.6483, 35.5],
  ["GEO:48.2,16.37,183;crs=wgs84;U=40", 48.2, 16.37, 40],
  ["geo:48.2, 16.37?z=12", 48.2, 16.37, null],
  ["geo:0,0", 0, 0, null]
])("reads %s", (uri, latitude, longitude, accuracyMeters) => {
  expect(parseLocation({ geo_uri: uri })).toMatchObject({
    latitude,
    longitude,
    accuracyMeters
  });
});

test.each([
  "geo:91,0",
  "geo:0,181",
  "geo:1.2.3,4",
  "geo:52.5",
  "geo:1,2e-7",
  "https://example.org",
  52.5,
  undefined
])("rejects the geo_uri %p", uri => {
  expect(parseLocation({ geo_uri: uri })).toBeNull();
});

test.each([
  [
    "Location: Café Lindholm\nKastanienallee 7\nhttps://maps.example/?q=1,2",
    "Café Lindholm\nKastanienallee 7"
  ],
  ["Location: 52.5200° N 13.4050° E\n\nhttps://maps.example/?q=1,2", ""],
  ["User Location geo:1,2 at 2027-01-09", ""],
  ["Location", ""],
  ["Room 3.105", "Room 3.105"],
  ["Pier 4", "Pier 4"]
])("the body %p has the description %p", (body, expected) => {
  expect(parseLocation({ geo_uri: "geo:1,2", body })?.description).toBe(
    expected
  );
});

test("writes a coordinate near zero without an exponent", () => {
  const position = { latitude: 51.4779, longitude: 1e-7, accuracyMeters: 4.2 };

  expect(createLocationContent(position, 0).geo_uri).toBe(
    "geo:51.47790,0.00000;u=5"
  );
});
