// These definitions type the queries. Foreign keys, checks, indexes and triggers are in the migrations.
export * from './customers';
export * from './library';
export * from './orders';
export * from './restore';
export * from './tasks';
