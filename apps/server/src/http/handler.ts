import type { RouteInput, RouteName, RouteOutput, Routes } from '@childcare/core/api/routes.ts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../access/actor.ts';
import type { Context } from '../context.ts';

/** A context with a caller. For a JSON write, `database` is the request's transaction. */
export interface ActorContext extends Context {
  actor: Actor;
}

export interface HttpExchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Handler<Name extends RouteName> = (
  context: Routes[Name]['roles'] extends 'public' ? Context : ActorContext,
  input: RouteInput<Name>,
  exchange: HttpExchange,
) => Promise<Routes[Name]['output'] extends 'file' ? FastifyReply : RouteOutput<Name>>;

/** One handler for each route of `Table`. */
export type Handlers<Table> = { [Name in keyof Table & RouteName]: Handler<Name> };
