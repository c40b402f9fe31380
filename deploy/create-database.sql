-- Run once, as a superuser:
--   psql -v ON_ERROR_STOP=1 -v owner_password=... -v app_password=... -f create-database.sql
--
-- kiem_owner runs the migrations and owns the tables. kiem_app, which the API and the worker use,
-- owns nothing, so it cannot drop or disable the trigger that keeps the access log append-only.

CREATE ROLE kiem_owner LOGIN PASSWORD :'owner_password';
CREATE ROLE kiem_app LOGIN PASSWORD :'app_password';
CREATE DATABASE kiem OWNER kiem_owner ENCODING 'UTF8' TEMPLATE template0;
REVOKE ALL ON DATABASE kiem FROM PUBLIC;
GRANT CONNECT ON DATABASE kiem TO kiem_app;

\connect kiem
ALTER DEFAULT PRIVILEGES FOR ROLE kiem_owner
    GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO kiem_app;
