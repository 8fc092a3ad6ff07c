package homebasis.database

import com.zaxxer.hikari.HikariConfig
import com.zaxxer.hikari.HikariDataSource
import com.zaxxer.hikari.pool.HikariPool.PoolInitializationException
import homebasis.settings.ServiceUrl
import homebasis.settings.StartFailure
import org.flywaydb.core.Flyway
import org.jdbi.v3.core.Handle
import org.jdbi.v3.core.Jdbi
import org.jdbi.v3.core.statement.StatementExceptions
import org.jdbi.v3.core.statement.TemplateEngine
import java.sql.ResultSet
import java.util.UUID

/** The executor for work that waits on nothing but PostgreSQL. See application.properties. */
const val DATABASE_THREADS = "database"

/** A pool of connections to a database whose migrations have been applied. */
class Database(url: ServiceUrl) : AutoCloseable {
    private val pool = openPool(url)

    private val jdbi = Jdbi.create(pool)
        .setTemplateEngine(TemplateEngine.NOP)
        .registerArrayType(UUID::class.java, "uuid")
        .configure(StatementExceptions::class.java) { it.messageRendering = StatementExceptions.MessageRendering.NONE }

    init {
        Flyway.configure().dataSource(pool).load().migrate()
    }

    /** Each statement commits by itself. */
    fun <T> connect(work: (Handle) -> T): T = jdbi.open().use(work)

    fun <T> transaction(work: (Handle) -> T): T = connect { it.inTransaction<T, RuntimeException>(work) }

    /** Every statement sees the database as the first one did. */
    fun <T> snapshot(work: (Handle) -> T): T = transaction { sql ->
        sql.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        work(sql)
    }

    override fun close() = pool.close()
}

fun <T> Handle.rows(statement: String, vararg values: Any?, read: ResultSet.() -> T): List<T> =
    select(statement, *values).map { result, _ -> result.read() }.list()

fun <T> Handle.row(statement: String, vararg values: Any?, read: ResultSet.() -> T): T? =
    rows(statement, *values, read = read).firstOrNull()

fun Handle.finds(statement: String, vararg values: Any?): Boolean = rows(statement, *values) { true }.isNotEmpty()

fun ResultSet.getUuid(column: String): UUID = getObject(column, UUID::class.java)

private fun openPool(url: ServiceUrl): HikariDataSource {
    val config = HikariConfig().apply {
        jdbcUrl = "jdbc:postgresql://${url.host}:${url.port ?: 5432}${url.path}?${url.query.orEmpty()}"
        username = url.user
        password = url.password
        maximumPoolSize = 12
        minimumIdle = 2
        connectionTimeout = 3_000
        validationTimeout = 1_000
        // Frees an account's lock when its holder vanishes without closing the connection.
        connectionInitSql = "SET idle_in_transaction_session_timeout = '60s'"
        addDataSourceProperty("socketTimeout", "60")
        // The detail of an error quotes the row.
        addDataSourceProperty("logServerErrorDetail", "false")
    }
    try {
        return HikariDataSource(config)
    } catch (failure: PoolInitializationException) {
        val reason = failure.cause?.message.orEmpty().substringBefore(". ").removeSuffix(".")
        throw StartFailure("Cannot open the database ($reason): check that PostgreSQL is running at DATABASE_URL.")
    }
}
