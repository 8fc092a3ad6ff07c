package homebasis.support

import homebasis.settings.ServiceUrl
import java.sql.DriverManager
import java.util.UUID

private const val DEFAULT_URL = "postgres://homebasis:homebasis@localhost:5432/homebasis"

/** An empty database on the PostgreSQL server in DATABASE_URL. Closing it drops it. */
class TestDatabase : AutoCloseable {
    private val configuredUrl = System.getenv("DATABASE_URL").orEmpty().ifEmpty { DEFAULT_URL }
    private val server = ServiceUrl(configuredUrl, "postgres", "postgresql")
    private val name = "homebasis_test_${UUID.randomUUID().toString().takeLast(12)}"
    private val query = server.query.orEmpty()

    val url = "${configuredUrl.substringBefore('?').substringBeforeLast('/')}/$name?$query"

    init {
        executeSql("CREATE DATABASE $name ENCODING 'UTF8' TEMPLATE template0")
    }

    override fun close() = executeSql("DROP DATABASE $name WITH (FORCE)")

    /** Runs [sql] on a new connection, and returns its single value. */
    fun selectLong(sql: String) =
        openConnection(name).use { it.createStatement().executeQuery(sql).apply { next() }.getLong(1) }

    private fun executeSql(sql: String) {
        openConnection("postgres").use { it.createStatement().execute(sql) }
    }

    private fun openConnection(databaseName: String) = DriverManager.getConnection(
        "jdbc:postgresql://${server.host}:${server.port ?: 5432}/$databaseName?$query",
        server.user,
        server.password,
    )
}
