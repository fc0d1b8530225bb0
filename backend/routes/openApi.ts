import { endpoint, replies, takesBody } from '@pathlamp/domain/endpoint';
import { noInput } from '@pathlamp/domain/fields';
import { mediaApi } from '@pathlamp/domain/media';
import * as z from 'zod';
import manifest from '../package.json' with { type: 'json' };
import { route, type Route } from './route';

const json = (schema: object) => ({ 'application/json': { schema } });

const ERROR = z.toJSONSchema(z.object({ error: z.object({ code: z.string(), message: z.string() }) }));

const FILE_FORM = {
  'multipart/form-data': { schema: z.toJSONSchema(z.object({ file: z.file() })) },
};

/** An endpoint has one flat input. Its fields are shared out between the path and the query or the body. */
function describeInput({ endpoint: declared }: Route) {
  const { properties = {}, required = [] } = z.toJSONSchema(declared.input, { io: 'input' });
  const inPath = (name: string) => declared.path.split('/').includes(`:${name}`);
  const inBody = (name: string) => takesBody(declared) && !inPath(name);
  const fields = Object.entries(properties);

  const parameters = fields
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      in: inPath(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  if (declared.takesFile || declared === mediaApi.upload)
    return { parameters, requestBody: { required: true, content: FILE_FORM } };

  const bodyFields = fields.filter(([name]) => inBody(name));
  if (bodyFields.length === 0) return { parameters };
  const body = {
    type: 'object',
    properties: Object.fromEntries(bodyFields),
    required: required.filter(inBody),
  };
  return { parameters, requestBody: { required: true, content: json(body) } };
}

function describeOperation(served: Route) {
  const { access, path, status } = served.endpoint;
  const success =
    served.repliesItself && !served.endpoint.takesFile
      ? { description: 'A file, or a redirect.' }
      : { description: 'The result, or 204 where there is none.', content: json({ type: 'object' }) };
  return {
    tags: [path.split('/')[1]],
    description: `Access: ${access}.`,
    security: access === 'anyone' ? [] : [{ session: [] }],
    ...describeInput(served),
    responses: { [status ?? '2XX']: success, default: { $ref: '#/components/responses/Error' } },
  };
}

function describeApi(routes: Route[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const served of routes) {
    const operations = (paths[served.endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[served.endpoint.method.toLowerCase()] = describeOperation(served);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pathlamp', version: manifest.version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'A refusal or a fault, with a message fit to show.', content: json(ERROR) },
      },
    },
  };
}

const description = endpoint({
  method: 'GET',
  path: '/openapi.json',
  access: 'anyone',
  input: noInput,
  reply: replies<object>(),
});

/** Describes the routes from the schemas that validate their requests. */
export function openApiRoute(routes: Route[]) {
  let described: object | undefined;
  return route(description, () => Promise.resolve((described ??= describeApi(routes))));
}
