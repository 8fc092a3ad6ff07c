-- Every key includes the user. Indexes start with their most selective column, so the planner chooses the right one
-- even without statistics. Enums and ranges are checked by row-schemas.json.

CREATE TABLE settings (
  id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  format integer NOT NULL,
  change_id uuid NOT NULL,
  replaces uuid,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  disclaimer_ack_at timestamptz,
  default_filing_status text NOT NULL
);

-- Each property's latest revision and quota usage. The row is kept after the property is erased.
CREATE TABLE property_revisions (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  property_id uuid,
  revision bigint NOT NULL,
  cursor uuid NOT NULL,
  row_count bigint NOT NULL,
  document_bytes bigint NOT NULL,
  PRIMARY KEY (user_id, property_id)
);

CREATE TABLE cursors (
  cursor uuid NOT NULL,
  user_id uuid NOT NULL,
  property_id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (property_id, user_id, cursor),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);

-- Every accepted change, so that a duplicate is detected however late it arrives.
CREATE TABLE changes (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  change_id uuid,
  row_id uuid NOT NULL,
  replaces uuid,
  PRIMARY KEY (user_id, change_id)
);
CREATE INDEX ON changes (replaces) WHERE replaces IS NOT NULL;

-- The columns that the tables below share.
CREATE TEMPORARY TABLE synced_row (
  user_id uuid NOT NULL,
  property_id uuid NOT NULL,
  id uuid NOT NULL,
  format integer NOT NULL,
  change_id uuid NOT NULL,
  replaces uuid,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL
) ON COMMIT DROP;

CREATE TABLE properties (
  LIKE synced_row,
  nickname text NOT NULL,
  address text,
  type text NOT NULL,
  purchase_date date NOT NULL,
  purchase_price_cents bigint NOT NULL,
  filing_status text NOT NULL,
  primary_residence boolean NOT NULL,
  history jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON properties (property_id, revision);

CREATE TABLE closing_costs (
  user_id uuid NOT NULL,
  property_id uuid NOT NULL,
  position integer NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  label text,
  amount_cents bigint NOT NULL,
  PRIMARY KEY (property_id, user_id, position),
  FOREIGN KEY (property_id, user_id) REFERENCES properties ON DELETE CASCADE
);

CREATE TABLE expenses (
  LIKE synced_row,
  title text NOT NULL,
  -- A day, a month or a year.
  date text NOT NULL,
  amount_cents bigint NOT NULL,
  category text NOT NULL,
  contractor text,
  notes text,
  classification text NOT NULL,
  helper_answers jsonb,
  estimated boolean NOT NULL,
  money_back boolean NOT NULL,
  replaced_date text,
  project_id uuid,
  import_id uuid,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON expenses (property_id, revision);

CREATE TABLE adjustments (
  LIKE synced_row,
  kind text NOT NULL,
  date text NOT NULL,
  amount_cents bigint NOT NULL,
  expense_id uuid,
  notes text,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON adjustments (property_id, revision);

CREATE TABLE projects (
  LIKE synced_row,
  name text NOT NULL,
  notes text,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON projects (property_id, revision);

CREATE TABLE documents (
  LIKE synced_row,
  expense_id uuid,
  adjustment_id uuid,
  project_id uuid,
  name text NOT NULL,
  closing_statement boolean NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Null until the file is stored.
  storage_path text,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON documents (property_id, revision);
CREATE INDEX ON documents (property_id) WHERE storage_path IS NULL AND NOT deleted;

CREATE TABLE sale_estimates (
  LIKE synced_row,
  sale_date date NOT NULL,
  sale_price_cents bigint NOT NULL,
  ownership_use_met boolean NOT NULL,
  circumstances jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON sale_estimates (property_id, revision);

CREATE TABLE selling_expenses (
  user_id uuid NOT NULL,
  sale_estimate_id uuid NOT NULL,
  position integer NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  label text,
  amount_cents bigint NOT NULL,
  rate_basis_points integer,
  PRIMARY KEY (sale_estimate_id, user_id, position),
  FOREIGN KEY (sale_estimate_id, user_id) REFERENCES sale_estimates ON DELETE CASCADE
);

CREATE TABLE conflicts (
  LIKE synced_row,
  row_table text NOT NULL,
  row_id uuid NOT NULL,
  loser jsonb NOT NULL,
  PRIMARY KEY (id, user_id),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON conflicts (property_id, revision);
CREATE INDEX ON conflicts (row_id);

-- Tombstones of the rows erased from the tables above by "Delete forever".
CREATE TABLE erased_rows (
  LIKE synced_row,
  row_table text NOT NULL,
  PRIMARY KEY (id, user_id, row_table),
  FOREIGN KEY (user_id, property_id) REFERENCES property_revisions ON DELETE CASCADE
);
CREATE INDEX ON erased_rows (property_id, revision);

-- Files to remove. Inserted in the transaction that deletes the document, so removal survives a crash.
CREATE TABLE file_removals (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  document_id uuid,
  PRIMARY KEY (user_id, document_id)
);
