-- osm2pgsql flex style: copies the features that the server needs into source tables.
-- The scripts in sql/ turn those into the tables that it queries.

local function define_table(name, column_types)
  local columns = {}
  for column, type in pairs(column_types) do
    table.insert(columns, { column = column, type = type })
  end
  table.insert(columns, { column = 'geom', type = 'geometry', projection = 4326, not_null = true })
  return osm2pgsql.define_table({
    schema = os.getenv('STAGING_SCHEMA'),
    name = name,
    columns = columns,
    indexes = {},
    cluster = 'no',
  })
end

local boundaries = define_table('source_boundaries', {
  id = 'text', name = 'text', admin_level = 'int', region_code = 'text',
})
local localities = define_table('source_localities', { name = 'text', population = 'int' })
local roads = define_table('source_roads', { name = 'text' })
local addresses = define_table('source_addresses', {
  house_number = 'text', street = 'text', city = 'text', postcode = 'text',
})
local place_names = define_table('source_place_names', {
  name = 'text', kind = 'text', city = 'text', postcode = 'text',
})
local places = define_table('source_places', {
  id = 'text', name = 'text', category = 'text', labels = 'jsonb', details = 'jsonb',
})

local function to_set(words)
  local set = {}
  for word in words:gmatch('%S+') do set[word] = true end
  return set
end

local CATEGORY_TAGS = {
  atm = { amenity = to_set('atm'), atm = to_set('yes') },
  gas_station = { amenity = to_set('fuel') },
  lodging = { tourism = to_set('hotel motel hostel guest_house') },
  meal_takeaway = { amenity = to_set('fast_food food_court'), takeaway = to_set('yes only') },
  restaurant = { amenity = to_set('restaurant cafe') },
  grocery = { shop = to_set('supermarket convenience grocery greengrocer general') },
  car_repair = { shop = to_set('car_repair tyres') },
  bank = { amenity = to_set('bank') },
  hardware_store = { shop = to_set('hardware doityourself') },
  locksmith = { shop = to_set('locksmith'), craft = to_set('locksmith') },
  parking = { amenity = to_set('parking') },
  hospital = { amenity = to_set('hospital'), healthcare = to_set('hospital') },
}

-- The first of these keys that a feature has gives its kind.
local KIND_KEYS = {
  'amenity', 'shop', 'tourism', 'healthcare', 'craft', 'leisure', 'historic', 'office', 'aeroway',
  'railway', 'natural', 'boundary', 'place', 'building',
}
local ALLOWED_KINDS = {
  aeroway = to_set('aerodrome terminal'),
  railway = to_set('station'),
  natural = to_set('peak volcano beach water'),
  boundary = to_set('national_park protected_area'),
  place = to_set('suburb quarter neighbourhood square island'),
}
local LABELS = {
  atm = 'ATM',
  bbq = 'Barbecue',
  convenience = 'Convenience store',
  doityourself = 'Hardware store',
  fuel = 'Gas station',
  general = 'General store',
  hardware = 'Hardware store',
  tyres = 'Tire shop',
}
local DEFAULT_POPULATIONS = {
  city = 100000, town = 5000, borough = 5000, suburb = 900, village = 500, quarter = 500,
  neighbourhood = 100, hamlet = 50,
}
local PRIVATE_ACCESS = to_set('private no permit residents employees')
local IGNORED_HIGHWAYS = to_set('proposed construction abandoned platform bus_stop')

local function to_label(value)
  return LABELS[value] or (value:gsub('_', ' '):gsub('^%l', string.upper))
end

-- Splits a tag's semicolon-separated list.
local function split_values(text)
  local values = {}
  for value in (text or ''):gmatch('[^;%s][^;]*') do
    table.insert(values, value:match('^(.-)%s*$'))
  end
  return values
end

local function get_names(tags, keys)
  local names = {}
  for _, key in ipairs(keys) do
    for _, name in ipairs(split_values(tags[key])) do names[name] = true end
  end
  return names
end

local function get_kind_label(tags)
  for _, key in ipairs(KIND_KEYS) do
    local value = split_values(tags[key])[1]
    if value and value ~= 'no' and (not ALLOWED_KINDS[key] or ALLOWED_KINDS[key][value]) then
      return to_label(value == 'yes' and key or value)
    end
  end
end

local function get_categories(tags)
  local categories = {}
  for category, values_by_key in pairs(CATEGORY_TAGS) do
    for key, values in pairs(values_by_key) do
      if values[tags[key]] then categories[category] = true end
    end
  end
  if PRIVATE_ACCESS[tags.access] then categories.parking = nil end
  return categories
end

local function get_street(tags)
  return tags['addr:street'] or tags['addr:place']
end

local function insert_place(id, tags, get_geometry)
  local kind_label = get_kind_label(tags)
  if not kind_label then return end
  local name = tags.name or tags.brand
  local categories = get_categories(tags)
  if not name and not next(categories) then return end

  local row = {
    id = id,
    name = name,
    labels = { kind_label },
    details = {
      house_number = tags['addr:housenumber'],
      street = get_street(tags),
      city = tags['addr:city'],
      phone = split_values(tags.phone or tags['contact:phone'])[1],
      website = split_values(tags.website or tags['contact:website'])[1],
      opening_hours = tags.opening_hours,
    },
    geom = get_geometry(),
  }
  for _, cuisine in ipairs(split_values(tags.cuisine)) do
    if to_label(cuisine) ~= kind_label then table.insert(row.labels, to_label(cuisine)) end
  end
  if not next(categories) then places:insert(row) end
  for category in pairs(categories) do
    row.category = category
    places:insert(row)
  end

  for alias in pairs(get_names(tags, { 'name', 'name:en', 'alt_name', 'short_name', 'iata' })) do
    place_names:insert({
      name = alias,
      kind = (tags.wikidata or tags.wikipedia) and 'landmark' or 'place',
      city = tags['addr:city'],
      postcode = tags['addr:postcode'],
      geom = row.geom,
    })
  end
end

local function insert_addresses(tags, get_geometry)
  if not get_street(tags) then return end
  for _, house_number in ipairs(split_values(tags['addr:housenumber'])) do
    addresses:insert({
      house_number = house_number,
      street = get_street(tags),
      city = tags['addr:city'],
      postcode = tags['addr:postcode'],
      geom = get_geometry():centroid(),
    })
  end
end

local function insert_locality(tags, get_geometry)
  local default_population = DEFAULT_POPULATIONS[tags.place]
  if not default_population then return end
  local population = tonumber((tags.population or ''):match('^%d+$'))
  for name in pairs(get_names(tags, { 'name', 'name:en' })) do
    localities:insert({
      name = name,
      population = population and population < 1e8 and population or default_population,
      geom = get_geometry():centroid(),
    })
  end
end

-- Takes a function, because most objects never need their geometry built.
local function insert_feature(id, tags, get_geometry)
  insert_place(id, tags, get_geometry)
  insert_addresses(tags, get_geometry)
end

function osm2pgsql.process_node(object)
  local function get_geometry() return object:as_point() end
  insert_feature('node/' .. object.id, object.tags, get_geometry)
  insert_locality(object.tags, get_geometry)
end

function osm2pgsql.process_way(object)
  local tags = object.tags
  if tags.highway and not IGNORED_HIGHWAYS[tags.highway] then
    for name in pairs(get_names(tags, { 'name', 'name:en', 'alt_name' })) do
      roads:insert({ name = name, geom = object:as_linestring() })
    end
  end
  if object.is_closed then
    insert_feature('way/' .. object.id, tags, function() return object:as_polygon() end)
  end
end

function osm2pgsql.process_relation(object)
  local tags = object.tags
  if tags.type ~= 'multipolygon' and tags.type ~= 'boundary' then return end

  local id = 'relation/' .. object.id
  if tags.boundary ~= 'administrative' then
    insert_feature(id, tags, function() return object:as_multipolygon() end)
  elseif tags.name then
    boundaries:insert({
      id = id,
      name = tags.name,
      admin_level = tags.admin_level,
      region_code = tags['ISO3166-2'] or tags['ISO3166-1'],
      geom = object:as_multipolygon(),
    })
  end
end
