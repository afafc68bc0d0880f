-- A photo's address is users.photo_id, which is new with every upload.
CREATE TABLE photos (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE UNIQUE INDEX users_by_photo ON users (photo_id);
