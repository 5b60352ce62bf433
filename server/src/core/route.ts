import { fields, type Role } from '@geofence/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { object, type AnyObjectSchema, type InferType } from 'yup';
import type { Change } from './change';
import type { Db } from './database/tables';
import type { Caller } from './scope';

export const idParams = object({ id: fields.id.required() });

interface Description<Params, Query, Body> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  summary: string;
  /** 200 unless given. */
  status?: 201 | 202 | 204;
  params?: Params;
  query?: Query;
  body?: Body;
}

type Schema = AnyObjectSchema;

interface Input<
  Params extends Schema,
  Query extends Schema,
  Body extends Schema,
> {
  params: InferType<Params>;
  query: InferType<Query>;
  body: InferType<Body>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Open to anyone, or to whoever may use the fixed sign-in code. */
interface OpenRule<Given> {
  access: 'public' | 'loopback';
  handle(input: Given): unknown;
}

/** For these roles, about the caller's own data. */
interface OwnRule<Given> {
  access: readonly Role[];
  handle(input: Given & { caller: Caller }): unknown;
}

/** For these roles, about affiliations that the caller must reach. */
interface ScopedRule<Given> {
  access: readonly Role[];
  /** The affiliations that the request touches. */
  scope(
    input: Given & { caller: Caller; db: Db },
  ): string[] | Promise<string[]>;
  /** Whether this write may touch an archived affiliation. */
  evenIfArchived?(input: Given): boolean;
  /** A write runs in one transaction with its scope check. */
  handle(
    input: Given & Change & { caller: Caller; affiliationIds: string[] },
  ): unknown;
}

export type RouteInput = Input<Schema, Schema, Schema>;

export type Route = Description<Schema, Schema, Schema> &
  (
    | ({ kind: 'open' } & OpenRule<RouteInput>)
    | ({ kind: 'own' } & OwnRule<RouteInput>)
    | ({ kind: 'scoped' } & ScopedRule<RouteInput>)
  );

export const openRoute = <P extends Schema, Q extends Schema, B extends Schema>(
  route: Description<P, Q, B> & OpenRule<Input<P, Q, B>>,
): Route => ({ ...route, kind: 'open' });

export const ownRoute = <P extends Schema, Q extends Schema, B extends Schema>(
  route: Description<P, Q, B> & OwnRule<Input<P, Q, B>>,
): Route => ({ ...route, kind: 'own' });

export const scopedRoute = <
  P extends Schema,
  Q extends Schema,
  B extends Schema,
>(
  route: Description<P, Q, B> & ScopedRule<Input<P, Q, B>>,
): Route => ({ ...route, kind: 'scoped' });

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The declaration, from which the API's description is generated. */
    route?: Route;
  }
}
