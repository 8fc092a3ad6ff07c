package homebasis.records

import homebasis.support.TestProperty
import homebasis.support.TestServer
import homebasis.support.cursor
import homebasis.support.waitUntil
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.ints.shouldBeInRange

class QueryCostTest : FunSpec({
    /** Counts the table rows and index entries that PostgreSQL read, from the database's creation. */
    suspend fun countReads(server: TestServer): Long {
        // A PostgreSQL backend publishes its statistics when it exits.
        server.database.close()
        val connectionCountSql = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
        waitUntil { server.testDatabase.selectLong(connectionCountSql) == 1L }
        return server.testDatabase.selectLong("SELECT sum(seq_tup_read) FROM pg_stat_user_tables") +
            server.testDatabase.selectLong("SELECT sum(idx_tup_read) FROM pg_stat_user_indexes")
    }

    fun addExpenses(property: TestProperty, batchCount: Int, batchSize: Int, initialCursor: String): String {
        var cursor = initialCursor
        repeat(batchCount) {
            cursor = property.pushRows(*Array(batchSize) { property.buildChild("expenses") }, cursor = cursor).cursor
        }
        return cursor
    }

    test("a change reads a bounded number of rows, even with plans cached while the tables were small") {
        TestServer().use { server ->
            val property = server.signUp().createProperty().apply { createExpense() }
            server.executeSql("VACUUM ANALYZE")

            var cursor = addExpenses(property, batchCount = 40, batchSize = 1, property.pullRows().cursor)
            cursor = addExpenses(property, batchCount = 2, batchSize = 1_500, cursor)
            addExpenses(property, batchCount = 40, batchSize = 1, cursor)

            // Reading the whole account for each of the last 40 changes would exceed 120,000.
            countReads(server).toInt() shouldBeInRange 3_000..60_000
        }
    }
})
