-- Created by a seller's first launch, which fixes the currency.
CREATE TABLE wallets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  currency text NOT NULL,
  -- The sum of the wallet's entries, kept by a trigger.
  balance_minor bigint NOT NULL DEFAULT 0
);

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('preorder', 'ticket', 'service', 'camp')),
  is_event boolean GENERATED ALWAYS AS (type IN ('ticket', 'camp')) STORED,
  title text NOT NULL,
  slug text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'live', 'closed')),
  price_minor bigint NOT NULL CHECK (price_minor >= 1),
  currency text NOT NULL,
  date timestamptz NOT NULL,
  time_zone text NOT NULL,
  venue text NOT NULL,
  description text NOT NULL,
  blocks json NOT NULL,
  cover_file_id uuid REFERENCES files ON DELETE SET NULL,
  seats integer CHECK (seats >= 1),
  -- The total quantity of the paid orders.
  sold_count integer NOT NULL DEFAULT 0 CHECK (sold_count BETWEEN 0 AND seats),
  -- How long an accepted Camp applicant has to pay.
  payment_window_days integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- When the buyers of a preorder were told that it is out.
  released_at timestamptz,
  cancelled_at timestamptz,
  -- Set by the operator after a report.
  taken_down_at timestamptz,
  -- The row stays, because orders and libraries refer to it.
  deleted_at timestamptz
);
CREATE UNIQUE INDEX ON products (owner_id, slug) WHERE deleted_at IS NULL;
CREATE INDEX ON products (owner_id, date, id);
CREATE INDEX ON products (cover_file_id);
CREATE INDEX ON products (date) WHERE type = 'preorder' AND released_at IS NULL;

-- What a preorder delivers.
CREATE TABLE product_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  file_id uuid REFERENCES files ON DELETE SET NULL,
  name text NOT NULL,
  -- Null until the first sale. From then on it keeps the bytes, whatever happens to the file.
  stored_object_id uuid REFERENCES stored_objects ON DELETE RESTRICT,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Set by a removal after the release. Whoever bought before that keeps the file.
  removed_at timestamptz
);
CREATE INDEX ON product_files (product_id);
CREATE UNIQUE INDEX ON product_files (product_id, file_id) WHERE removed_at IS NULL;
CREATE INDEX ON product_files (file_id);
CREATE INDEX ON product_files (stored_object_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  buyer_id uuid NOT NULL REFERENCES users,
  -- An order is for a seller's product, or for a storage or credit pack.
  product_id uuid REFERENCES products,
  seller_id uuid REFERENCES wallets,
  pack_id text,
  title text NOT NULL,
  quantity integer NOT NULL CHECK (quantity >= 1),
  -- 0 for a complimentary ticket.
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'paid', 'refunded', 'failed')),
  payment_method text NOT NULL,
  payment_ref text UNIQUE,
  -- What the provider's createCheckout returned.
  checkout json,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Null on a refunded order whose payment arrived too late to be credited.
  paid_at timestamptz,
  CHECK (num_nonnulls(product_id, pack_id) = 1)
);
CREATE UNIQUE INDEX ON orders (buyer_id, coalesce(product_id::text, pack_id))
  WHERE status = 'pending';
CREATE INDEX ON orders (buyer_id, product_id);
CREATE INDEX ON orders (product_id, paid_at, id);
CREATE INDEX ON orders (product_id) WHERE status = 'pending';
CREATE INDEX ON orders (expires_at);

CREATE TABLE ownerships (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id uuid NOT NULL REFERENCES products,
  acquired_at timestamptz NOT NULL,
  PRIMARY KEY (product_id, user_id)
);
CREATE INDEX ON ownerships (user_id, acquired_at, product_id);

-- One seat. The QR code holds the id. A ticket is valid while its order is paid.
CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  product_id uuid NOT NULL REFERENCES products,
  -- From 1 to the order's quantity.
  number integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  checked_in_at timestamptz,
  UNIQUE (order_id, number)
);
CREATE INDEX ON tickets (product_id, created_at, id);

CREATE TABLE payout_accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Only the provider holds the account number.
  account_ref text NOT NULL,
  holder_name text NOT NULL,
  masked_number text NOT NULL,
  verification_instructions text NOT NULL,
  is_verified boolean NOT NULL DEFAULT false
);

-- Money that leaves through the provider. The id is the idempotency key of that call.
CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('refund', 'payout')),
  recipient_id uuid NOT NULL REFERENCES users,
  -- The payment that a refund returns, or the account that a payout goes to.
  target_ref text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor >= 1),
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'settled', 'failed')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON transfers (target_ref) WHERE type = 'refund';
CREATE INDEX ON transfers (created_at) WHERE status = 'pending';

CREATE TABLE wallet_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES wallets,
  type text NOT NULL CHECK (type IN ('sale', 'payout', 'refund')),
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  order_id uuid REFERENCES orders,
  transfer_id uuid REFERENCES transfers,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, type)
);
-- A payout has one debit, and one credit if it fails.
CREATE UNIQUE INDEX ON wallet_entries (transfer_id, (amount_minor > 0));
CREATE INDEX ON wallet_entries (user_id, created_at, id) INCLUDE (type, amount_minor);

CREATE FUNCTION reject_wallet_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'wallet_entries is append-only';
END $$;
CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON wallet_entries
  FOR EACH ROW EXECUTE FUNCTION reject_wallet_entry_change();

CREATE FUNCTION update_wallet_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE wallets SET balance_minor = balance_minor + NEW.amount_minor WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;
-- Deferred to the commit, so that the wallet's row is the last lock that a sale takes.
CREATE CONSTRAINT TRIGGER update_balance AFTER INSERT ON wallet_entries
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_wallet_balance();

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'rejected', 'withdrawn', 'expired')),
  -- Set while the application is accepted and unpaid.
  payment_due_at timestamptz CHECK (payment_due_at IS NULL OR status = 'accepted'),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (product_id, user_id)
);
CREATE INDEX ON applications (product_id, created_at, id);
CREATE INDEX ON applications (product_id, status, created_at, id);
CREATE INDEX ON applications (user_id, created_at, id);
CREATE INDEX ON applications (product_id, payment_due_at) WHERE payment_due_at IS NOT NULL;

CREATE TABLE camp_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- The product fields that a new Camp starts with.
  fields json NOT NULL,
  cover_file_id uuid REFERENCES files ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON camp_templates (owner_id, created_at, id);
CREATE INDEX ON camp_templates (cover_file_id);
