-- The ISO 11649 creditor reference that a buyer quotes.
CREATE TABLE bank_references (
  reference text PRIMARY KEY,
  order_id uuid NOT NULL UNIQUE REFERENCES orders
);

-- Exists once credits cover the order's amount. The id is the order's payment_ref.
CREATE TABLE bank_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders
);

-- The full details behind payout_accounts.account_ref.
CREATE TABLE bank_accounts (
  account_ref text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  holder_name text NOT NULL,
  iban text NOT NULL
);
CREATE INDEX ON bank_accounts (user_id);

-- One booked transaction on the operator's account.
CREATE TABLE bank_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Equal in every statement that contains the transaction.
  fingerprint text NOT NULL UNIQUE,
  booking_date date NOT NULL,
  -- Negative for a debit.
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  currency text NOT NULL,
  bank_reference text,
  payer_name text,
  payer_iban text,
  remittance_text text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'matched', 'returned', 'dismissed')),
  -- Why the entry was left to the operator.
  reason text,
  -- The transfer or the file that the entry names but does not fit.
  message_id uuid,
  user_id uuid REFERENCES users,
  order_id uuid REFERENCES orders,
  payment_id uuid REFERENCES bank_payments CHECK (payment_id IS NULL OR status = 'matched')
);
CREATE INDEX ON bank_entries (booking_date);
CREATE INDEX ON bank_entries (booking_date, id) WHERE status = 'open';
CREATE INDEX ON bank_entries (user_id);
CREATE INDEX ON bank_entries (order_id);
CREATE INDEX ON bank_entries (payment_id);

-- The bank's closing balances in EUR, which reveal a statement that was never imported.
CREATE TABLE bank_balances (
  date date PRIMARY KEY,
  amount_minor bigint NOT NULL
);

-- One pain.001 message. The id is its MsgId and PmtInfId.
CREATE TABLE bank_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL
);

-- One attempt to send EUR. The id is its EndToEndId. A first attempt has the id of its cause (the
-- transfers row, the returned entry or the verified account), so no cause is paid twice.
CREATE TABLE bank_transfers (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('payout', 'refund', 'return', 'verification')),
  wallet_transfer_id uuid REFERENCES transfers,
  -- The credit that a refund or a return sends back.
  source_entry_id uuid REFERENCES bank_entries,
  user_id uuid REFERENCES users,
  recipient_name text,
  recipient_iban text,
  amount_minor bigint NOT NULL CHECK (amount_minor >= 1),
  status text NOT NULL CHECK (status IN ('pending', 'settled', 'returned', 'rejected')),
  -- True after a failure until the operator sends the amount to another account.
  is_owed boolean NOT NULL,
  file_id uuid REFERENCES bank_files,
  debit_entry_id uuid REFERENCES bank_entries,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK (status <> 'pending' OR recipient_iban IS NOT NULL)
);
CREATE INDEX ON bank_transfers (file_id);
CREATE INDEX ON bank_transfers (user_id);
CREATE INDEX ON bank_transfers (created_at) WHERE status = 'pending' OR is_owed;
