import { readSettings, updateSettings } from './deviceSettings.js';
import { PANEL_SECTIONS } from './panelSections.js';

const phone = document.getElementById('phone');

const createElement = (tagName, properties, ...children) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

const forceQuitApp = () => {
  phone.contentWindow.preview?.device.forceQuit();
  phone.contentWindow.location.reload();
};

const eraseDevice = async () => {
  if (window.confirm('Erase everything on the simulated phone?')) {
    phone.remove();
    localStorage.clear();
    for (const { name } of await indexedDB.databases()) {
      indexedDB.deleteDatabase(name);
    }
    window.location.reload();
  }
};

const resizePhone = () => {
  phone.className = readSettings().screenSize;
};

const changeSetting = (name, value) => {
  updateSettings({ [name]: value });
  resizePhone();
  if (name === 'fontScale') {
    forceQuitApp();
  }
};

const createSwitch = ({ name }) =>
  createElement('input', {
    type: 'checkbox',
    role: 'switch',
    checked: readSettings()[name],
    onchange: ({ target }) => changeSetting(name, target.checked),
  });

const createMenu = ({ name, options }) =>
  createElement(
    'select',
    {
      onchange: ({ target }) =>
        changeSetting(name, options[target.selectedIndex][0]),
    },
    ...options.map(([value, text]) =>
      createElement('option', {
        text,
        selected: value === readSettings()[name],
      }),
    ),
  );

const createRow = control =>
  createElement(
    'label',
    {},
    control.label,
    control.options ? createMenu(control) : createSwitch(control),
  );

const createSection = ([title, controls]) =>
  createElement(
    'section',
    {},
    createElement('h2', {}, title),
    createElement('div', {}, ...controls.map(createRow)),
  );

document
  .getElementById('settings')
  .append(...Object.entries(PANEL_SECTIONS).map(createSection));
document.getElementById('force-quit').onclick = forceQuitApp;
document.getElementById('erase').onclick = eraseDevice;
resizePhone();

fetch('/config.json')
  .then(response => response.json())
  .then(({ serverUrl }) => {
    document.getElementById('console-link').href = `${serverUrl}/console`;
  });
