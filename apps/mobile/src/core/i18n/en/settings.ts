export const settings = {
  'settings.title': 'Settings',
  'settings.status': '{coordFormat} · {units}',
  'settings.section.navigation': 'Navigation',
  'settings.section.display': 'Display',
  'settings.section.group': 'Group',
  'settings.section.licence': 'Licence',

  'settings.example': 'Example: {text}',
  'settings.units.metric.hint': 'Metres, kilometres and km/h',
  'settings.units.imperial.hint': 'Feet, miles and mph',
  'settings.units.nautical.hint': 'Metres, nautical miles and knots',
  'settings.north': 'Bearings',
  'settings.north.true': 'True north',
  'settings.north.true.hint': 'Marked T, as on the map',
  'settings.north.magnetic': 'Magnetic north',
  'settings.north.magnetic.hint': 'Marked M, as on a hand compass',

  'settings.theme.system.hint': 'Light or dark, like your phone',
  'settings.theme.light.hint': 'Easiest to read in sunlight',
  'settings.theme.dark.hint': 'Dark panels over a bright map',
  'settings.theme.night.hint': 'Red on black, to keep your night vision',
  'settings.menuStyle': 'Menu layout',
  'settings.menuStyle.drawer': 'Side drawer',
  'settings.menuStyle.drawer.hint': 'A list at the side of the map',
  'settings.menuStyle.grid': 'Grid',
  'settings.menuStyle.grid.hint': 'Large tiles in reach of your thumb',

  'settings.sendInterval': 'Send my position every',
  'settings.sendInterval.hint':
    'Applies while you share your position. A longer time saves battery and data.',
  'settings.sendInterval.seconds': '{count} s',
  'settings.sendInterval.minutes': '{count} min',
  'settings.sendInterval.decrease': 'Send more often',
  'settings.sendInterval.increase': 'Send less often',

  'settings.licenceHint': 'Buy or restore the full version',
  'settings.version': 'Northing {version}',
};
