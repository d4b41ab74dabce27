-- True once the seller's followers have been told, so that publishing again tells nobody.
ALTER TABLE products ADD COLUMN is_announced boolean NOT NULL DEFAULT false;
UPDATE products SET is_announced = true WHERE status <> 'draft';
