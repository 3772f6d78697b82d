import axios from 'axios';
import {buildCheck, buildStatus, MODELS} from './sampleData';

function createRoutes(server) {
  const {status} = server;
  const changeConsole = changes => {
    Object.assign(status.console, changes);
  };
  return {
    'get /status': () => status,
    'put /network': network => {
      Object.assign(status, network);
    },
    'put /battery': () => {},
    'put /pin': ({pin}) => {
      status.pinRequired = true;
      return {pinHash: `hash-of-${pin}`};
    },
    'delete /pin': () => {
      status.pinRequired = false;
    },
    'get /console/models': () => MODELS,
    'put /console/model': ({modelId}) =>
      changeConsole({
        modelOverride: modelId,
        modelName: MODELS.find(({id}) => id === modelId)?.name ?? 'VS-2480',
        linkState: 'connected',
      }),
    'put /console/effect-count': ({count}) =>
      changeConsole({
        effectCountOverride: count,
        needsEffectCountConfirmation: false,
      }),
    'post /console/resync': () =>
      changeConsole({linkState: 'syncing', syncProgress: 0}),
    'post /console/setup': () => changeConsole({consents: ['transmit']}),
    'post /console/settings/fix': ({consents}) =>
      changeConsole({
        consents,
        settings: status.console.settings.map(setting =>
          consents.includes(setting.consent)
            ? {...setting, state: 'correct'}
            : setting,
        ),
      }),
    'delete /console/consents': () => changeConsole({consents: []}),
    'get /console/check': () => server.check,
    'post /console/check': () => {
      server.check = buildCheck(2);
    },
    'delete /console/check': () => {
      server.check = {...server.check, isRunning: false};
    },
  };
}

/**
 * An axios instance that answers the owner API from memory, to hold the screens
 * in a state. `failures` maps a route, such as 'put /network', to the error
 * code that it returns. `requests` records `{route, body}`. The integration
 * tests, not this, show that the calls suit the real server.
 */
export function createScriptedServer({status, check, failures}) {
  const server = {
    status: buildStatus(status),
    check: check ?? buildCheck(0, {isRunning: false}),
    failures: {...failures},
    requests: [],
  };
  const routes = createRoutes(server);

  async function answerRequest({method, url, data}) {
    const route = `${method} ${url.split('/api/v1')[1]}`;
    const body = data && JSON.parse(data);
    server.requests.push({route, body});
    const code = server.failures[route];
    if (code) {
      throw Object.assign(new Error(code), {
        response: {data: {code, message: `${route} failed`}},
      });
    }
    return {status: 200, data: JSON.stringify(routes[route](body))};
  }

  server.http = axios.create({adapter: answerRequest});
  return server;
}
