import { getPathParameterNames, hasJsonBody } from '@childcare/core/api/client.ts';
import type { Route } from '@childcare/core/api/route.ts';
import { routeNames, routes } from '@childcare/core/api/routes.ts';
import { convertSchema } from '@sodaru/yup-to-json-schema';

const BINARY_CONTENT = { 'application/octet-stream': {} };

function createOperation(operationId: string, route: Route): object {
  const pathNames = getPathParameterNames(route);
  const { properties = {}, required = [] } = convertSchema(route.input);
  const parameters = Object.entries(properties)
    .filter(([name]) => pathNames.includes(name) || !hasJsonBody(route))
    .map(([name, schema]) => ({
      name,
      in: pathNames.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  const jsonBody = { content: { 'application/json': { schema: convertSchema(route.input.omit(pathNames)) } } };
  const responseContent =
    route.output === 'file' ? BINARY_CONTENT : { 'application/json': { schema: convertSchema(route.output) } };

  return {
    operationId,
    summary: route.summary,
    ...(route.roles !== 'public' && {
      description: `Roles: ${route.roles.join(', ')}`,
      security: [{ accessToken: [] }],
    }),
    parameters,
    ...(hasJsonBody(route) && { requestBody: jsonBody }),
    ...(route.isUpload && { requestBody: { content: BINARY_CONTENT } }),
    responses: {
      200: { description: 'Success', content: responseContent },
      default: { description: 'An error: { code, message, fieldErrors? }' },
    },
  };
}

export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const routeName of routeNames) {
    const route: Route = routes[routeName];
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: createOperation(routeName, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Childcare Documentation API', version: '1' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
