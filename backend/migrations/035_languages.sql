ALTER TABLE users ADD locale text;

CREATE INDEX courses_most_taken_by_language ON courses (language, learner_count, id) WHERE visibility = 'public';
